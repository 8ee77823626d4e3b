export const mediaActions = {
  ADD: 'media/ADD',
  FORGET: 'media/FORGET',
  MARK_MISSING: 'media/MARK_MISSING',
  MARK_FOUND: 'media/MARK_FOUND',
  MEASURED: 'media/MEASURED',
  RETAIN: 'media/RETAIN',
  RELEASE: 'media/RELEASE',

  add: (...files) => ({ type: mediaActions.ADD, payload: { files } }),

  forget: fileIds => ({ type: mediaActions.FORGET, payload: { fileIds } }),

  markMissing: paths => ({ type: mediaActions.MARK_MISSING, payload: { paths } }),

  markFound: paths => ({ type: mediaActions.MARK_FOUND, payload: { paths } }),

  // What the reader now finds in stored files, as { [fileId]: { kind, durationMs, channels, readerVersion } }.
  measured: files => ({ type: mediaActions.MEASURED, payload: { files } }),

  retain: pathSet => ({ type: mediaActions.RETAIN, payload: { pathSet } }),

  release: pathSet => ({ type: mediaActions.RELEASE, payload: { pathSet } })
}
