import { connect } from 'react-redux'

import { getSleepTimer } from '@core/sleep-timer'

import SleepChip from './sleep-chip'

export default connect(state => ({ timer: getSleepTimer(state) }))(SleepChip)
