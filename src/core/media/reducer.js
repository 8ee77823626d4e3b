import { Map, Record, Set } from 'immutable'
import { lifecycleActions } from '@core/lifecycle'
import { mediaActions } from './actions'
import { MediaFile } from './media-file'

// The missing marks are not saved: each launch looks again.
// `retained` has a set of paths for each job that reads media. `measureCount` tells the saver of new measurements.
const Media = Record({ files: Map(), missingPaths: Set(), retained: [], measureCount: 0 })

const byId = files => Map(files.map(file => [file.id, MediaFile(file)]))

export function mediaReducer (state = Media(), { type, payload }) {
  switch (type) {
    case lifecycleActions.DOCUMENT_LOADED:
      return Media({ files: byId(payload.mediaFiles), retained: state.retained })

    case mediaActions.ADD:
      return state.set('files', state.files.merge(byId(payload.files)))

    case mediaActions.FORGET:
      return state.set('files', state.files.deleteAll(payload.fileIds))

    case mediaActions.MARK_MISSING:
      return state.set('missingPaths', state.missingPaths.union(payload.paths))

    case mediaActions.MARK_FOUND:
      return state.set('missingPaths', state.missingPaths.subtract(payload.paths))

    case mediaActions.MEASURED:
      return state.merge({
        files: state.files.map(file => file.merge(payload.files[file.id])),
        measureCount: state.measureCount + 1
      })

    case mediaActions.RETAIN:
      return state.set('retained', [...state.retained, payload.pathSet])

    case mediaActions.RELEASE:
      return state.set('retained', state.retained.filter(pathSet => pathSet !== payload.pathSet))

    default:
      return state
  }
}
