import { Map, Record, Set } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { mediaActions } from './actions'
import { MediaFile } from './media-file'

// The missing marks are not saved: each launch looks again.
const Media = Record({ files: Map(), missingPaths: Set() })

export function mediaReducer (state = Media(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return Media({ files: Map(payload.mediaFiles.map(file => [file.id, MediaFile(file)])) })

    case mediaActions.ADD:
      return state.setIn(['files', payload.file.id], MediaFile(payload.file))

    case mediaActions.FORGET:
      return state.set('files', state.files.deleteAll(payload.fileIds))

    case mediaActions.MARK_MISSING:
      return state.set('missingPaths', state.missingPaths.union(payload.paths))

    default:
      return state
  }
}
