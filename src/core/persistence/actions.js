export const persistenceActions = {
  REPLACE: 'persistence/REPLACE',
  REPLACE_SETTLED: 'persistence/REPLACE_SETTLED',

  replace: document => ({ type: persistenceActions.REPLACE, payload: { document } }),

  replaceSettled: (error = null) => ({ type: persistenceActions.REPLACE_SETTLED, payload: { error } })
}
