import { call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '@core/notices'
import { getMixTrack, mixTrackActions } from '@core/tracks'
import { clamp, newId } from '@core/utils'
import { BAND_LIMIT_DB, BAND_STEP_DB, cleanBands, sameBands } from '@engine/equaliser'
import { equaliserActions } from './actions'
import { sameSetting, settingOf, withEntry, withEntryMoved } from './history'
import { watchPresets } from './preset-sagas'
import { getHistory } from './selectors'

const DRAG = 'drag'

// A change ends a bypass: a slider or preset that made no sound would seem broken.
const settingWith = (track, dbByBand) =>
  ({ eq: cleanBands(track.eq.map((db, band) => dbByBand[band] ?? db)), eqBypassed: false })

const nameTracks = tracks => tracks.length === 1 ? tracks[0].name : `${tracks.length} tracks`

function * changeHistory (trackId, change) {
  yield put(equaliserActions.setHistory(trackId, change(yield select(getHistory, trackId))))
}

function * finishRun (track) {
  const { run } = yield select(getHistory, track.id)
  if (!run) return
  // A drag that ends where it began leaves no trace, so a bypass that it ended comes back.
  const isVoid = run.name === DRAG ? sameBands(run.setting.eq, track.eq) : sameSetting(run.setting, track)
  if (!isVoid) return yield call(changeHistory, track.id, history => withEntry(history, { setting: run.setting }))
  yield call(changeHistory, track.id, history => history.delete('run'))
  if (run.setting.eqBypassed) yield put(mixTrackActions.edit(track.id, run.setting))
}

function * changeInRun (track, name, dbByBand) {
  const setting = settingWith(track, dbByBand)
  if (sameBands(setting.eq, track.eq)) return
  const { run } = yield select(getHistory, track.id)
  if (run?.name !== name) {
    yield call(finishRun, track)
    yield call(changeHistory, track.id, history => history.set('run', { name, setting: settingOf(track) }))
  }
  yield put(mixTrackActions.edit(track.id, setting))
}

function * remember (track, details) {
  yield call(finishRun, track)
  yield call(changeHistory, track.id, history => withEntry(history, { ...details, setting: settingOf(track) }))
}

function * change (track, setting, details) {
  if (sameSetting(setting, track)) return
  yield call(remember, track, details)
  yield put(mixTrackActions.edit(track.id, setting))
}

const setBands = (track, { dbByBand }) => change(track, settingWith(track, dbByBand))

const setBypassed = (track, { eqBypassed }) => change(track, { eq: track.eq, eqBypassed })

const dragBands = (track, { dbByBand }) => changeInRun(track, DRAG, dbByBand)

function stepBand (track, { band, steps }) {
  const db = (Math.round(track.eq[band] / BAND_STEP_DB) + steps) * BAND_STEP_DB
  return changeInRun(track, `steps of band ${band}`, { [band]: clamp(db, -BAND_LIMIT_DB, BAND_LIMIT_DB) })
}

const getRemainingTracks = (state, trackIds) => trackIds.map(trackId => getMixTrack(state, trackId)).filter(Boolean)

function * copy (track, { targetIds }) {
  const targets = yield select(getRemainingTracks, targetIds)
  if (!targets.length) return
  const differing = targets.filter(target => !sameSetting(target, track))
  const copyId = newId()
  if (differing.length) yield call(remember, track, { copyId, targetIds: differing.map(({ id }) => id) })
  for (const target of differing) yield call(change, target, settingOf(track), { copyId })
  yield put(noticeActions.show(`Equaliser copied to ${nameTracks(targets)}`))
}

// A target that has been changed since keeps the newer work. The targets are out of sight, so a notice tells of them.
function * retraceCopy (direction, { copyId, targetIds }) {
  const retraced = []
  for (const target of yield select(getRemainingTracks, targetIds)) {
    yield call(finishRun, target)
    if ((yield select(getHistory, target.id))[direction].last()?.copyId !== copyId) continue
    yield call(retrace, direction, target)
    retraced.push(target)
  }
  const done = direction === 'undo' ? 'undone' : 'redone'
  yield put(noticeActions.show(retraced.length
    ? `Copy to ${nameTracks(retraced)} ${done}`
    : `The copy has been changed since, so it was not ${done}`))
}

// `direction` is 'undo' or 'redo'.
function * retrace (direction, track) {
  yield call(finishRun, track)
  const entry = (yield select(getHistory, track.id))[direction].last()
  if (!entry) return
  yield call(changeHistory, track.id, history => withEntryMoved(history, direction, settingOf(track)))
  if (entry.targetIds) yield call(retraceCopy, direction, entry)
  else yield put(mixTrackActions.edit(track.id, entry.setting))
}

// Runs `saga(track, payload)`, unless the track has been deleted.
const onTrack = (pattern, saga) => takeEvery(pattern, function * ({ payload }) {
  const track = yield select(getMixTrack, payload.trackId)
  if (track) yield call(saga, track, payload)
})

function * watchChanges () {
  yield onTrack([equaliserActions.SET_BANDS, equaliserActions.CHOOSE_PRESET], setBands)
  yield onTrack(equaliserActions.DRAG_BANDS, dragBands)
  yield onTrack(equaliserActions.STEP_BAND, stepBand)
  yield onTrack(equaliserActions.FINISH_RUN, finishRun)
  yield onTrack(equaliserActions.SET_BYPASSED, setBypassed)
  yield onTrack(equaliserActions.COPY, copy)
  yield onTrack(equaliserActions.UNDO, track => retrace('undo', track))
  yield onTrack(equaliserActions.REDO, track => retrace('redo', track))
}

export const equaliserSagas = [fork(watchChanges), fork(watchPresets)]
