import { combineReducers } from 'redux'
import { backupReducer } from './backup'
import { equaliserReducer } from './equaliser'
import { exportReducer } from './export'
import { importingReducer } from './importing'
import { lifecycleReducer } from './lifecycle'
import { mediaReducer } from './media'
import { noticesReducer } from './notices'
import { positionsReducer } from './positions'
import { scenesReducer } from './scenes'
import { selectionReducer } from './selection'
import { settingsReducer } from './settings'
import { sleepTimerReducer } from './sleep-timer'
import { systemReducer } from './system'
import { mixTracksReducer } from './tracks'
import { transportReducer } from './transport'

export default combineReducers({
  backup: backupReducer,
  equaliser: equaliserReducer,
  export: exportReducer,
  importing: importingReducer,
  lifecycle: lifecycleReducer,
  media: mediaReducer,
  notices: noticesReducer,
  positions: positionsReducer,
  scenes: scenesReducer,
  selection: selectionReducer,
  settings: settingsReducer,
  sleepTimer: sleepTimerReducer,
  system: systemReducer,
  tracks: mixTracksReducer,
  transport: transportReducer
})
