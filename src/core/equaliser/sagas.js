import { call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '@core/notices'
import { settingsActions } from '@core/settings'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { newId } from '@core/utils'
import { cleanBands, sameBands } from '@engine/equaliser'
import { equaliserActions } from './actions'
import { presetNameProblem } from './presets'
import { getEarlierSetting, getOwnPresets } from './selectors'

// A change ends a bypass: a slider or preset that made no sound would seem broken.
function * setBands ({ payload: { trackId, dbByBand, continuesDrag } }) {
  const track = yield select(getMixTrack, trackId)
  if (!track) return
  const eq = cleanBands(track.eq.map((db, band) => dbByBand[band] ?? db))
  if (sameBands(eq, track.eq) && !track.eqBypassed) return
  if (!continuesDrag) yield put(equaliserActions.remember(track))
  yield put(mixTrackActions.edit(trackId, { eq, eqBypassed: false }))
}

function * undo ({ payload: { trackId } }) {
  const setting = yield select(getEarlierSetting, trackId)
  if (!setting) return
  yield put(equaliserActions.forgetLatest(trackId))
  yield put(mixTrackActions.edit(trackId, setting))
}

function * copy ({ payload: { trackId, targetId } }) {
  const track = yield select(getMixTrack, trackId)
  const target = yield select(getMixTrack, targetId)
  if (!track || !target) return
  yield put(equaliserActions.setBands(targetId, track.eq))
  yield put(noticeActions.show(`Equaliser copied to ${target.name}`))
}

function * changePresets (change) {
  yield put(settingsActions.change({ eqPresets: change(yield select(getOwnPresets)) }))
}

function * acceptsName ({ name, presetId }) {
  const problem = presetNameProblem(name, yield select(getOwnPresets), presetId)
  if (problem) yield put(noticeActions.showError(problem))
  return !problem
}

function * savePreset ({ payload }) {
  const track = yield select(getMixTrack, payload.trackId)
  if (!track || !(yield call(acceptsName, payload))) return
  yield call(changePresets, presets => [...presets, { id: newId(), name: payload.name.trim(), eq: track.eq }])
}

function * renamePreset ({ payload }) {
  if (!(yield call(acceptsName, payload))) return
  const rename = preset => preset.id === payload.presetId ? { ...preset, name: payload.name.trim() } : preset
  yield call(changePresets, presets => presets.map(rename))
}

function * removePreset ({ payload: { presetId } }) {
  yield call(changePresets, presets => presets.filter(({ id }) => id !== presetId))
}

function * watchEqualiser () {
  yield takeEvery(equaliserActions.SET_BANDS, setBands)
  yield takeEvery(equaliserActions.UNDO, undo)
  yield takeEvery(equaliserActions.COPY, copy)
  yield takeEvery(equaliserActions.SAVE_PRESET, savePreset)
  yield takeEvery(equaliserActions.RENAME_PRESET, renamePreset)
  yield takeEvery(equaliserActions.REMOVE_PRESET, removePreset)
}

export const equaliserSagas = [fork(watchEqualiser)]
