import { Record } from 'immutable'

export const MEDIA_FOLDER = 'media'
export const MEDIA_PATH_PATTERN = /^media\/[\w-]{1,64}(\.(mp4|m4v|mov|webm))?$/

// `readerVersion` is that of the reader which found `kind`, `durationMs` and `channels`.
export const MediaFile = Record({
  id: null,
  localPath: null,
  originalName: '',
  kind: 'audio',
  durationMs: 0,
  channels: 2,
  sizeBytes: 0,
  importedAt: null,
  readerVersion: 1
})

// Named by id, whatever the listener called it. A video keeps its ending, without which iOS shows no picture.
export function mediaPathFor (id, originalName) {
  const [ending] = originalName.toLowerCase().match(/\.(mp4|m4v|mov|webm)$/) ?? ['']
  return `${MEDIA_FOLDER}/${id}${ending}`
}
