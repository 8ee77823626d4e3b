export const queueActions = {
  MOVE_ITEM: 'queue/MOVE_ITEM',
  REMOVE_ITEM: 'queue/REMOVE_ITEM',

  moveItem: (trackId, fromIndex, toIndex) =>
    ({ type: queueActions.MOVE_ITEM, payload: { trackId, fromIndex, toIndex } }),

  // The last item stays: the screen offers to delete the track instead.
  removeItem: (trackId, itemId) => ({ type: queueActions.REMOVE_ITEM, payload: { trackId, itemId } })
}
