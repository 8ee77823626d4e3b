export const importActions = {
  PICK_FILES: 'importing/PICK_FILES',
  ADD_SAMPLE: 'importing/ADD_SAMPLE',
  PROGRESSED: 'importing/PROGRESSED',
  FINISHED: 'importing/FINISHED',

  // Each file becomes a track of the active scene, or with a `trackId` joins the end of that track's queue.
  pickFiles: (trackId = null) => ({ type: importActions.PICK_FILES, payload: { trackId } }),

  addSample: (sampleId, trackId = null) => ({ type: importActions.ADD_SAMPLE, payload: { sampleId, trackId } }),

  progressed: progress => ({ type: importActions.PROGRESSED, payload: progress }),

  finished: () => ({ type: importActions.FINISHED })
}
