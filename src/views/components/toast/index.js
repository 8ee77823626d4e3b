import { connect } from 'react-redux'

import { getCurrentNotice, noticeActions } from '@core/notices'

import ToastFrame from './toast'

export default connect(
  state => ({ notice: getCurrentNotice(state) }),
  { onDismiss: noticeActions.dismiss, onUndo: action => action }
)(ToastFrame)
