import { FLAT_BANDS } from '@engine/equaliser'

export const equaliserActions = {
  SET_BANDS: 'equaliser/SET_BANDS',
  DRAG_BANDS: 'equaliser/DRAG_BANDS',
  STEP_BAND: 'equaliser/STEP_BAND',
  FINISH_RUN: 'equaliser/FINISH_RUN',
  SET_BYPASSED: 'equaliser/SET_BYPASSED',
  UNDO: 'equaliser/UNDO',
  REDO: 'equaliser/REDO',
  SET_HISTORY: 'equaliser/SET_HISTORY',
  COPY: 'equaliser/COPY',
  COMPARE: 'equaliser/COMPARE',
  CHOOSE_PRESET: 'equaliser/CHOOSE_PRESET',
  SAVE_PRESET: 'equaliser/SAVE_PRESET',
  PRESET_SAVED: 'equaliser/PRESET_SAVED',
  RENAME_PRESET: 'equaliser/RENAME_PRESET',
  REMOVE_PRESET: 'equaliser/REMOVE_PRESET',

  // `dbByBand` is all five values, or some of them, as { 2: -3 }.
  setBands: (trackId, dbByBand) => ({ type: equaliserActions.SET_BANDS, payload: { trackId, dbByBand } }),

  // The moves of a drag are a run, and so are steps on one band. A run is one undo.
  // It lasts until `finishRun` or any other change.
  dragBands: (trackId, dbByBand) => ({ type: equaliserActions.DRAG_BANDS, payload: { trackId, dbByBand } }),

  stepBand: (trackId, band, steps) => ({ type: equaliserActions.STEP_BAND, payload: { trackId, band, steps } }),

  finishRun: trackId => ({ type: equaliserActions.FINISH_RUN, payload: { trackId } }),

  reset: trackId => equaliserActions.setBands(trackId, FLAT_BANDS),

  setBypassed: (trackId, eqBypassed) => ({ type: equaliserActions.SET_BYPASSED, payload: { trackId, eqBypassed } }),

  undo: trackId => ({ type: equaliserActions.UNDO, payload: { trackId } }),

  redo: trackId => ({ type: equaliserActions.REDO, payload: { trackId } }),

  setHistory: (trackId, history) => ({ type: equaliserActions.SET_HISTORY, payload: { trackId, history } }),

  copy: (trackId, targetIds) => ({ type: equaliserActions.COPY, payload: { trackId, targetIds } }),

  // Lays another track's spectrum over this one's. Null takes it away.
  compare: (trackId, otherId) => ({ type: equaliserActions.COMPARE, payload: { trackId, otherId } }),

  choosePreset: (trackId, { id, eq }) =>
    ({ type: equaliserActions.CHOOSE_PRESET, payload: { trackId, presetId: id, dbByBand: eq } }),

  // Under the name of one of the listener's own presets, it replaces that one.
  savePreset: (trackId, name) => ({ type: equaliserActions.SAVE_PRESET, payload: { trackId, name } }),

  presetSaved: presetId => ({ type: equaliserActions.PRESET_SAVED, payload: { presetId } }),

  renamePreset: (presetId, name) => ({ type: equaliserActions.RENAME_PRESET, payload: { presetId, name } }),

  removePreset: presetId => ({ type: equaliserActions.REMOVE_PRESET, payload: { presetId } })
}
