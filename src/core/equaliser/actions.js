import { mixTrackActions } from '@core/tracks'
import { FLAT_BANDS } from '@engine/equaliser'

export const equaliserActions = {
  SET_BANDS: 'equaliser/SET_BANDS',
  REMEMBER: 'equaliser/REMEMBER',
  UNDO: 'equaliser/UNDO',
  FORGET_LATEST: 'equaliser/FORGET_LATEST',
  COPY: 'equaliser/COPY',
  SAVE_PRESET: 'equaliser/SAVE_PRESET',
  RENAME_PRESET: 'equaliser/RENAME_PRESET',
  REMOVE_PRESET: 'equaliser/REMOVE_PRESET',

  // `dbByBand` is all five values, or some of them, as { 2: -3 }. The later moves of a drag are part of its one undo step.
  setBands: (trackId, dbByBand, { continuesDrag = false } = {}) =>
    ({ type: equaliserActions.SET_BANDS, payload: { trackId, dbByBand, continuesDrag } }),

  reset: trackId => equaliserActions.setBands(trackId, FLAT_BANDS),

  setBypassed: (trackId, eqBypassed) => mixTrackActions.edit(trackId, { eqBypassed }),

  remember: ({ id, eq, eqBypassed }) => ({ type: equaliserActions.REMEMBER, payload: { trackId: id, setting: { eq, eqBypassed } } }),

  undo: trackId => ({ type: equaliserActions.UNDO, payload: { trackId } }),

  forgetLatest: trackId => ({ type: equaliserActions.FORGET_LATEST, payload: { trackId } }),

  copy: (trackId, targetId) => ({ type: equaliserActions.COPY, payload: { trackId, targetId } }),

  savePreset: (trackId, name) => ({ type: equaliserActions.SAVE_PRESET, payload: { trackId, name } }),

  renamePreset: (presetId, name) => ({ type: equaliserActions.RENAME_PRESET, payload: { presetId, name } }),

  removePreset: presetId => ({ type: equaliserActions.REMOVE_PRESET, payload: { presetId } })
}
