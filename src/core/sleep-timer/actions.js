export const sleepTimerActions = {
  START: 'sleep-timer/START',
  CANCEL: 'sleep-timer/CANCEL',
  FADE_BEGAN: 'sleep-timer/FADE_BEGAN',
  ENDED: 'sleep-timer/ENDED',

  start: (minutes, fadeSec) => ({ type: sleepTimerActions.START, payload: { minutes, fadeSec, nowMs: Date.now() } }),

  cancel: () => ({ type: sleepTimerActions.CANCEL }),

  fadeBegan: () => ({ type: sleepTimerActions.FADE_BEGAN }),

  ended: () => ({ type: sleepTimerActions.ENDED })
}
