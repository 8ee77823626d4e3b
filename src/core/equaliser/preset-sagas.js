import { call, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '@core/notices'
import { settingsActions } from '@core/settings'
import { getMixTrack } from '@core/tracks'
import { newId } from '@core/utils'
import { equaliserActions } from './actions'
import { presetNamed, presetNameProblem } from './preset-names'
import { getOwnPresets } from './selectors'

function * changePresets (change) {
  yield put(settingsActions.change({ eqPresets: change(yield select(getOwnPresets)) }))
}

const editing = (presetId, fields) => presets =>
  presets.map(preset => preset.id === presetId ? { ...preset, ...fields } : preset)

function * acceptsName ({ name, presetId }) {
  const problem = presetNameProblem(name, yield select(getOwnPresets), presetId)
  if (problem) yield put(noticeActions.showError(problem))
  return !problem
}

function * savePreset ({ payload }) {
  const track = yield select(getMixTrack, payload.trackId)
  if (!track || !(yield call(acceptsName, payload))) return
  const replaced = presetNamed(payload.name, yield select(getOwnPresets))
  const preset = { id: replaced?.id ?? newId(), name: payload.name.trim(), eq: track.eq }
  yield call(changePresets, replaced ? editing(preset.id, preset) : presets => [...presets, preset])
  yield put(equaliserActions.presetSaved(preset.id))
}

function * renamePreset ({ payload }) {
  if (!(yield call(acceptsName, payload))) return
  yield call(changePresets, editing(payload.presetId, { name: payload.name.trim() }))
}

function * removePreset ({ payload: { presetId } }) {
  yield call(changePresets, presets => presets.filter(({ id }) => id !== presetId))
}

export function * watchPresets () {
  yield takeEvery(equaliserActions.SAVE_PRESET, savePreset)
  yield takeEvery(equaliserActions.RENAME_PRESET, renamePreset)
  yield takeEvery(equaliserActions.REMOVE_PRESET, removePreset)
}
