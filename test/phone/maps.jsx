import {
  Children,
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState
} from 'react'
import { Platform } from 'react-native'

import { boundsOfView } from '../../src/tools/mercator'
import { clamp } from '../../src/tools/numbers'
import { deviceState, internals } from './deviceState'

export const SIZE = { width: 390, height: 640 }

// Host components, so that a test can find them by type and read their props.
const NativeMap = 'MapView'
const NativeMarker = 'Marker'
export const Polygon = 'Polygon'
export const PROVIDER_GOOGLE = 'google'

const MoveContext = createContext()

export function Marker({ ref, onPress, ...props }) {
  deviceState.renders.markers++
  const move = useContext(MoveContext)
  const [snapshots, setSnapshots] = useState(0)
  useImperativeHandle(ref, () => ({ hideCallout() {}, redraw: () => setSnapshots(n => n + 1) }))

  const handlePress = () => {
    onPress?.()
    // iOS centres on a tapped marker, whatever `moveOnMarkerPress` says.
    if (Platform.OS === 'ios') move({ center: props.coordinate })
  }

  return <NativeMarker {...props} snapshots={snapshots} onPress={handlePress} />
}

// Both platforms report the mean of the visible bounds, which is south of the camera's centre.
function regionOf({ center, zoom }) {
  const view = { lat: center.latitude, lng: center.longitude, zoom }
  const { south, north, west, east } = boundsOfView(view, SIZE)
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west
  }
}

// The person sees and moves the map that was mounted last.
const mountedMaps = []

function showTopmostMap() {
  const topmost = mountedMaps.at(-1)
  deviceState.camera = topmost?.camera ?? null
  internals.moveCamera = topmost?.handleGesture
}

// On Android a marker that changes its place among the others is detached, and stays blank.
function useOrderCheck(children) {
  const keys = Children.toArray(children).map(({ key }) => key)
  const lastKeys = useRef([])
  useEffect(() => {
    const shared = (some, others) => some.filter(key => others.includes(key)).join()
    if (shared(keys, lastKeys.current) !== shared(lastKeys.current, keys)) {
      console.error('The markers have changed their order')
    }
    lastKeys.current = keys
  })
}

export default function MapView({ ref, children, ...props }) {
  useOrderCheck(children)
  deviceState.renders.map++
  const [isReady, setIsReady] = useState(false)
  const map = useRef({}).current
  map.props = props

  const [move] = useState(() => (change, isGesture = false) => {
    const { minZoomLevel = 0, maxZoomLevel = 20 } = map.props
    map.props.onRegionChangeStart?.(map.camera && regionOf(map.camera), { isGesture })
    const { center, zoom } = { ...map.camera, ...change }
    map.camera = { center, zoom: clamp(zoom, minZoomLevel, maxZoomLevel) }
    showTopmostMap()
    const region = regionOf(map.camera)
    Promise.resolve().then(() => map.props.onRegionChangeComplete?.(region, { isGesture }))
  })

  // Until the map is ready, commands are lost.
  const command = camera => isReady && move(camera)
  useImperativeHandle(ref, () => ({ animateCamera: command, setCamera: command }))

  const becomeReady = useEffectEvent(() => {
    map.handleGesture = camera => move(camera, true)
    move(props.initialCamera)
    setIsReady(true)
    props.onMapReady?.()
  })

  useEffect(() => {
    mountedMaps.push(map)
    becomeReady()
    return () => {
      mountedMaps.splice(mountedMaps.indexOf(map), 1)
      showTopmostMap()
    }
  }, [map])

  return (
    <NativeMap {...props}>
      <MoveContext value={move}>{isReady && children}</MoveContext>
    </NativeMap>
  )
}
