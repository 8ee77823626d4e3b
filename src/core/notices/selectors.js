export const getNotices = state => state.notices

// The newest: they are shown one at a time.
export const getCurrentNotice = state => state.notices.last(null)
