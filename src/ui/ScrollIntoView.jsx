import { createContext, useContext, useRef } from 'react'
import { View } from 'react-native'

// Holds a Page's function that scrolls a view into sight.
export const ScrollIntoViewContext = createContext()

// Scrolls its Page so that the children are in view when they first appear.
export function ScrollIntoView({ disabled, children }) {
  const scrollIntoView = useContext(ScrollIntoViewContext)
  const view = useRef(null)
  const hasAppeared = useRef(false)

  const handleLayout = () => {
    if (!hasAppeared.current && !disabled) scrollIntoView(view.current)
    hasAppeared.current = true
  }

  return (
    <View ref={view} collapsable={false} onLayout={handleLayout}>
      {children}
    </View>
  )
}
