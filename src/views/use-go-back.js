import { useCallback } from 'react'
import { useLocation, useNavigate } from 'react-router-native'

// Leaves the current page or sheet for the one that it was opened from.
export default function useGoBack () {
  const navigate = useNavigate()
  const isFirstEntry = useLocation().key === 'default'
  return useCallback(() => isFirstEntry ? navigate('/', { replace: true }) : navigate(-1), [navigate, isFirstEntry])
}
