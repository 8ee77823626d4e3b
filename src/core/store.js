import { applyMiddleware, legacy_createStore as createStore } from 'redux'
import createSagaMiddleware from 'redux-saga'
import { noticeActions } from './notices'
import reducer from './reducers'
import runFeatures from './sagas'

// Launches at once. `close` stops the sagas, with no last save; the engine is the caller's to close.
export function createAppStore ({ engine }) {
  // An error that no saga catches ends them all, saving included, which the listener must not find out later.
  function onError (error) {
    console.error(error)
    store.dispatch(noticeActions.showError('Something went wrong. Close the app and open it again.', { isSticky: true }))
  }

  const sagas = createSagaMiddleware({ context: { engine }, onError })
  const store = createStore(reducer, applyMiddleware(sagas))
  const task = sagas.run(runFeatures)
  return { ...store, close: () => task.cancel() }
}
