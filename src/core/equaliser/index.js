export {
  BAND_FREQUENCIES_HZ, BAND_LIMIT_DB, BAND_STEP_DB, FLAT_BANDS, isFlat, responseAt, sameBands
} from '@engine/equaliser'
export { equaliserActions } from './actions'
export { BUILT_IN_PRESETS, presetNameProblem } from './presets'
export { equaliserReducer } from './reducer'
export { equaliserSagas } from './sagas'
export { getEarlierSetting, getHeardBands, getOwnPresets } from './selectors'
