export const importActions = {
  PICK_FILES: 'importing/PICK_FILES',
  ADD_SAMPLE: 'importing/ADD_SAMPLE',
  CANCEL: 'importing/CANCEL',
  PROGRESSED: 'importing/PROGRESSED',
  FINISHED: 'importing/FINISHED',

  // Each file becomes a track of the active scene, or with a `trackId` joins the end of that track's queue.
  pickFiles: (trackId = null) => ({ type: importActions.PICK_FILES, payload: { trackId } }),

  // The files become one new track, which plays them in name order.
  pickFilesToJoin: () => ({ type: importActions.PICK_FILES, payload: { joins: true } }),

  addSample: (sampleId, trackId = null) => ({ type: importActions.ADD_SAMPLE, payload: { sampleId, trackId } }),

  // Stops this pick and any that wait behind it. Files that are already copied stay.
  cancel: () => ({ type: importActions.CANCEL }),

  progressed: progress => ({ type: importActions.PROGRESSED, payload: progress }),

  finished: () => ({ type: importActions.FINISHED })
}
