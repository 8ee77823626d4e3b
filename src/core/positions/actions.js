export const positionActions = {
  REPORT: 'positions/REPORT',
  KEEP_ONLY: 'positions/KEEP_ONLY',

  // What the engine says, as { [trackId]: ms }. To move a track, use `transportActions.seek`.
  report: positionsMs => ({ type: positionActions.REPORT, payload: { positionsMs } }),

  keepOnly: tracksById => ({ type: positionActions.KEEP_ONLY, payload: { tracksById } })
}
