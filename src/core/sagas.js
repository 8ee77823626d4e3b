import { all } from 'redux-saga/effects'
import { backupSagas } from './backup'
import { bridgeSagas } from './bridge'
import { equaliserSagas } from './equaliser'
import { exportSagas } from './export'
import { importingSagas } from './importing'
import { launchSagas } from './launch'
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
    ...launchSagas,
    ...lifecycleSagas,
    ...mixTrackSagas,
    ...positionSagas,
    ...queueSagas,
    ...systemSagas,
    ...transportSagas
  ])
}
