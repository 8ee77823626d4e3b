export { READING_INTERVAL_SEC } from './average-spectrum'
export { frequencyAt, shareOfAxis } from './axis'
export {
  BAND_EDGES_HZ, BAND_FREQUENCIES_HZ, BAND_LIMIT_DB, BAND_STEP_DB, FLAT_BANDS, cleanBands, isFlat, sameBands
} from './bands'
export { designEqualiser, responseAt, responseDb } from './design'
export { EQ_FILTERS } from './filters'
export { SpectrumAnalysis } from './spectrum-analysis'
