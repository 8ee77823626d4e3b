import { backupActions } from '@core/backup'
import { exportActions } from '@core/export'
import { importActions } from '@core/importing'

const ACTIONS = { import: importActions, export: exportActions, backup: backupActions, restore: backupActions }

export const cancelJob = kind => ACTIONS[kind].cancel()
