import { Image } from 'react-native'

import { MARKER_IMAGES, MARKER_SIZE } from '../styles'

// Hidden from screen readers, since the text beside it always says the same.
export function MarkerIcon({ appearance, size = MARKER_SIZE }) {
  return (
    <Image
      aria-hidden
      testID={`marker-icon-${appearance}`}
      source={MARKER_IMAGES[appearance]}
      style={{ width: size, height: size }}
    />
  )
}
