import { useCallback, useLayoutEffect, useRef } from 'react'
import { useLocation, useNavigate } from 'react-router-native'

// Opens a page or sheet from the scene. On a tablet one may be open already, and the new one takes its place.
// The function never changes, so that going from page to page redraws no row.
export default function useOpen () {
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const latest = useRef()
  useLayoutEffect(() => { latest.current = path => navigate(path, { replace: pathname !== '/' }) })
  return useCallback(path => latest.current(path), [])
}
