export const mediaActions = {
  ADD: 'media/ADD',
  FORGET: 'media/FORGET',
  MARK_MISSING: 'media/MARK_MISSING',

  add: file => ({ type: mediaActions.ADD, payload: { file } }),

  forget: fileIds => ({ type: mediaActions.FORGET, payload: { fileIds } }),

  markMissing: paths => ({ type: mediaActions.MARK_MISSING, payload: { paths } })
}
