export {
  BAND_EDGES_HZ, BAND_FREQUENCIES_HZ, BAND_LIMIT_DB, BAND_STEP_DB, FLAT_BANDS, SpectrumAnalysis,
  frequencyAt, isFlat, responseAt, shareOfAxis
} from '@engine/equaliser'
export { equaliserActions } from './actions'
export { presetNamed, presetNameProblem } from './preset-names'
export { BUILT_IN_PRESETS } from './presets'
export { equaliserReducer } from './reducer'
export { equaliserSagas } from './sagas'
export {
  getCanRedo, getCanUndo, getComparedTrack, getCurrentPresetId, getHeardBands, getOwnPresets
} from './selectors'
