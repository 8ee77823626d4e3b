import { createContext, useContext, useLayoutEffect, useRef } from 'react'

import { takeFocus } from '@platform/ui/access'
import useBackButton from '@views/use-back-button'
import useGoBack from '@views/use-go-back'

// Lets a page or sheet tell the scene underneath what lies over it: 'page', 'sheet' or null.
export const CoverContext = createContext(() => {})

// What pages and sheets share: they cover the scene, take the focus at their title, and close on "back".
export function useOverlay ({ kind, onClose }) {
  const leave = useGoBack()
  const close = onClose ?? leave
  const setCover = useContext(CoverContext)
  const titleRef = useRef()

  useLayoutEffect(() => takeFocus(titleRef.current), [])
  useBackButton(close)
  useLayoutEffect(() => {
    setCover(kind)
    return () => setCover(null)
  }, [kind, setCover])

  return { close, titleProps: { ref: titleRef, role: 'heading', tabIndex: -1 } }
}
