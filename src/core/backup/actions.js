export const backupActions = {
  BACK_UP: 'backup/BACK_UP',
  RESTORE: 'backup/RESTORE',
  CONFIRM: 'backup/CONFIRM',
  CANCEL: 'backup/CANCEL',
  STEPPED: 'backup/STEPPED',
  PROGRESSED: 'backup/PROGRESSED',

  backUp: () => ({ type: backupActions.BACK_UP }),

  // Opens the picker, checks the file, and then waits for `confirm` or `cancel`.
  restore: () => ({ type: backupActions.RESTORE }),

  confirm: () => ({ type: backupActions.CONFIRM }),

  cancel: () => ({ type: backupActions.CANCEL }),

  stepped: (step, summary = null) => ({ type: backupActions.STEPPED, payload: { step, summary } }),

  progressed: progress => ({ type: backupActions.PROGRESSED, payload: { progress } })
}
