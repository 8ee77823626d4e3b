import { createContext, useContext } from 'react'

// The engine's meters are read-only and change many times a second, so they go round the store.
export const MetersContext = createContext(null)

export const useMeters = () => useContext(MetersContext)
