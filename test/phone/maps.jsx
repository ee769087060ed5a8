import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'

import { toRadians } from '../../rules/geography'
import { clamp } from '../../src/tools/numbers'
import { internals, deviceState } from './deviceState'

export const SIZE = { width: 390, height: 640 }
const DEGREES_ACROSS_AT_ZOOM_0 = (360 * SIZE.width) / 256

// Host components, so that a test can find them by type and read their props.
const NativeMap = 'MapView'
const NativeMarker = 'Marker'
export const Polygon = 'Polygon'
export const PROVIDER_GOOGLE = 'google'

export function Marker({ ref, ...props }) {
  deviceState.renders.markers++
  useImperativeHandle(ref, () => ({ hideCallout() {} }))
  return <NativeMarker {...props} />
}

function regionOf({ center, zoom }) {
  const longitudeDelta = DEGREES_ACROSS_AT_ZOOM_0 / 2 ** zoom
  const squeeze = (SIZE.height / SIZE.width) * Math.cos(toRadians(center.latitude))
  return { ...center, longitudeDelta, latitudeDelta: longitudeDelta * squeeze }
}

export default function MapView({ ref, children, ...props }) {
  deviceState.renders.map++
  const [isReady, setIsReady] = useState(false)

  function move(change, isGesture) {
    const { minZoomLevel = 0, maxZoomLevel = 20, onRegionChangeComplete } = props
    const { center, zoom } = { ...deviceState.camera, ...change }
    deviceState.camera = { center, zoom: clamp(zoom, minZoomLevel, maxZoomLevel) }
    const region = regionOf(deviceState.camera)
    Promise.resolve().then(() => onRegionChangeComplete?.(region, { isGesture }))
  }

  // Until the map is ready, commands are lost.
  const command = camera => isReady && move(camera, false)

  useImperativeHandle(ref, () => ({
    animateCamera: command,
    setCamera: command
  }))

  const handleGesture = useEffectEvent(camera => move(camera, true))

  const becomeReady = useEffectEvent(() => {
    move(props.initialCamera, false)
    setIsReady(true)
    props.onMapReady?.()
  })

  useEffect(() => {
    internals.moveCamera = handleGesture
    becomeReady()
  }, [])

  return <NativeMap {...props}>{isReady && children}</NativeMap>
}
