import { useEffect, useEffectEvent } from 'react'

import { watchBackButton } from '@platform/ui/back-button'

// "Back" goes to whatever asked for it last, so a new render must not ask again.
export default function useBackButton (onBack) {
  const listener = useEffectEvent(onBack)
  useEffect(() => watchBackButton(() => listener()), [])
}
