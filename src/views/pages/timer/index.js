import { connect } from 'react-redux'

import { getSettings } from '@core/settings'
import { getSleepTimer, sleepTimerActions } from '@core/sleep-timer'

import TimerSheet from './timer-sheet'

export default connect(
  state => ({ timer: getSleepTimer(state), lastMinutes: getSettings(state).lastSleepMinutes }),
  { onStart: sleepTimerActions.start, onCancel: sleepTimerActions.cancel }
)(TimerSheet)
