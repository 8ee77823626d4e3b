export const selectionActions = {
  SELECT: 'selection/SELECT',

  select: trackId => ({ type: selectionActions.SELECT, payload: { trackId } })
}
