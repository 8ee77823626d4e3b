export const getNotices = state => state.notices

// The oldest: they are shown one at a time.
export const getCurrentNotice = state => state.notices.first(null)
