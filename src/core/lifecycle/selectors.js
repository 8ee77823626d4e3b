// 'loading', 'ready', or 'elsewhere' while another browser tab has the data: this one starts when that one closes.
export const getLaunchStatus = state => state.lifecycle.status

export const getIsReady = state => getLaunchStatus(state) === 'ready'

export const getIsInBackground = state => state.lifecycle.isInBackground
