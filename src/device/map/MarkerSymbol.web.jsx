import { MARKER_IMAGES } from '../../styles'

// react-native-web's Image renders twice and shows nothing in its first frame.
export function MarkerSymbol({ appearance, style }) {
  return <img src={MARKER_IMAGES[appearance]} alt="" draggable={false} style={style} />
}
