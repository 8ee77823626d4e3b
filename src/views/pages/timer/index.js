import { connect } from 'react-redux'

import { getSleepTimer, sleepTimerActions } from '@core/sleep-timer'

import TimerSheet from './timer-sheet'

export default connect(
  state => ({ timer: getSleepTimer(state) }),
  { onStart: sleepTimerActions.start, onCancel: sleepTimerActions.cancel }
)(TimerSheet)
