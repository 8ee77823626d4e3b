export const lifecycleActions = {
  DOCUMENT_LOADED: 'lifecycle/DOCUMENT_LOADED',
  OPEN_ELSEWHERE: 'lifecycle/OPEN_ELSEWHERE',
  LAUNCHED: 'lifecycle/LAUNCHED',
  VISIBILITY_CHANGED: 'lifecycle/VISIBILITY_CHANGED',

  // At launch and on a restore: every slice replaces its data with the document's.
  documentLoaded: document => ({ type: lifecycleActions.DOCUMENT_LOADED, payload: document }),

  openElsewhere: () => ({ type: lifecycleActions.OPEN_ELSEWHERE }),

  launched: () => ({ type: lifecycleActions.LAUNCHED }),

  visibilityChanged: isInBackground => ({ type: lifecycleActions.VISIBILITY_CHANGED, payload: { isInBackground } })
}
