import { Image } from 'react-native'

import { MARKER_IMAGES } from '../../styles'

export function MarkerSymbol({ appearance, style, onLoad }) {
  // Android fades an image in, and the map would keep a half-faded picture.
  return <Image source={MARKER_IMAGES[appearance]} fadeDuration={0} style={style} onLoad={onLoad} />
}
