import { all, fork } from 'redux-saga/effects'
import { backupSagas } from './backup'
import { bridgeSagas } from './bridge'
import { equaliserSagas } from './equaliser'
import { exportSagas } from './export'
import { keepRunning } from './failures'
import { importingSagas } from './importing'
import { jobSagas } from './jobs'
import { launch } from './launch'
import { lengthSagas } from './lengths'
import { lifecycleSagas } from './lifecycle'
import { positionSagas } from './positions'
import { queueSagas } from './queue'
import { systemSagas } from './system'
import { mixTrackSagas } from './tracks'
import { transportSagas } from './transport'

export default function * runFeatures () {
  yield all([
    ...backupSagas,
    ...bridgeSagas,
    ...equaliserSagas,
    ...exportSagas,
    ...importingSagas,
    ...jobSagas,
    ...lengthSagas,
    ...lifecycleSagas,
    ...mixTrackSagas,
    ...positionSagas,
    ...queueSagas,
    ...systemSagas,
    ...transportSagas
  ].map(keepRunning))
  yield fork(launch)
}
