import PropTypes from 'prop-types'
import { useLayoutEffect, useMemo } from 'react'
import { Provider, useStore } from 'react-redux'

// `hold` stops the state where it is, and returns the function that lets it catch up.
function holdable (store) {
  const listeners = new Set()
  let heldState = null
  return {
    dispatch: store.dispatch,
    getState: () => heldState ?? store.getState(),
    subscribe (listener) {
      listeners.add(listener)
      const unsubscribe = store.subscribe(() => heldState || listener())
      return () => {
        listeners.delete(listener)
        unsubscribe()
      }
    },
    hold () {
      heldState = store.getState()
      return () => {
        heldState = null
        listeners.forEach(listener => listener())
      }
    }
  }
}

// For what stays mounted out of sight: while `isHeld`, its children hear nothing from the store.
export default function HeldStore ({ isHeld, children }) {
  const appStore = useStore()
  const store = useMemo(() => holdable(appStore), [appStore])
  useLayoutEffect(() => { if (isHeld) return store.hold() }, [isHeld, store])
  return <Provider store={store}>{children}</Provider>
}

HeldStore.propTypes = {
  isHeld: PropTypes.bool.isRequired
}
