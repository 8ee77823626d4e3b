import { applyMiddleware, legacy_createStore as createStore } from 'redux'
import createSagaMiddleware from 'redux-saga'
import { refuseDuringRestore } from './backup'
import { failureNotice, isolateForks } from './failures'
import { refusePastLimits } from './limits'
import reducer from './reducers'
import runFeatures from './sagas'

// Launches at once. `close` stops the sagas, with no last save; the engine is the caller's to close.
export function createAppStore ({ engine }) {
  const sagas = createSagaMiddleware({ context: { engine }, effectMiddlewares: [isolateForks] })
  const store = createStore(reducer, applyMiddleware(refuseDuringRestore(reducer), refusePastLimits, sagas))
  const task = sagas.run(runFeatures)

  // A reducer's error would reach the touch handler, and there it closes a phone app.
  function dispatch (action) {
    try {
      return store.dispatch(action)
    } catch (error) {
      console.error(error)
      store.dispatch(failureNotice())
    }
  }
  return { ...store, dispatch, close: () => task.cancel() }
}
