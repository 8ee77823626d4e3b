export { noticeActions } from './actions'
export { noticesReducer } from './reducer'
export { getCurrentNotice, getNotices } from './selectors'
