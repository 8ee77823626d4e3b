export const exportActions = {
  START: 'export/START',
  CANCEL: 'export/CANCEL',
  SHARE: 'export/SHARE',
  CLEAR: 'export/CLEAR',
  STARTED: 'export/STARTED',
  PROGRESSED: 'export/PROGRESSED',
  ENDED: 'export/ENDED',

  // The active scene, for `minutes`, or with null for as long as its longest non-repeating track.
  start: (minutes = null) => ({ type: exportActions.START, payload: { minutes } }),

  cancel: () => ({ type: exportActions.CANCEL }),

  share: () => ({ type: exportActions.SHARE }),

  // Forgets a job that has ended.
  clear: () => ({ type: exportActions.CLEAR }),

  started: (sceneId, durationMs) => ({ type: exportActions.STARTED, payload: { sceneId, durationMs } }),

  progressed: progress => ({ type: exportActions.PROGRESSED, payload: { progress } }),

  done: outputPath => ({ type: exportActions.ENDED, payload: { state: 'done', progress: 1, outputPath } }),

  failed: failure => ({ type: exportActions.ENDED, payload: { state: 'failed', failure } }),

  cancelled: () => ({ type: exportActions.ENDED, payload: { state: 'cancelled' } })
}
