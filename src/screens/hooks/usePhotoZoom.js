import { useRef, useState } from 'react'

import { clamp } from '../../tools/numbers'

const MAX_SCALE = 8
const BUTTON_STEP = 2
const DOUBLE_TAP_SCALE = 3
const DOUBLE_TAP_MS = 300
// A finger that moves further than this, in dp, drags and does not tap.
const TAP_SLOP = 12
const CENTRE = { x: 0, y: 0 }

// Zooms and pans a photo of that `aspectRatio`, fitted to a `stage` that fills the window. Returns
// the photo's `transform`, the stage's touch `handlers`, and what the zoom buttons need.
export function usePhotoZoom(stage, aspectRatio) {
  const [zoom, setZoom] = useState({ scale: 1, ...CENTRE })
  const gesture = useRef({ fingers: null, travelled: 0, lastTapAt: -Infinity }).current

  const width = Math.min(stage.width, stage.height * aspectRatio)
  const height = width / aspectRatio

  // Scales by `factor`, carries the point at `from` to `to`, and keeps the photo on the stage.
  const change = (factor, from = CENTRE, to = from) =>
    setZoom(old => {
      const scale = clamp(old.scale * factor, 1, MAX_SCALE)
      const offset = (axis, photoSide, stageSide) => {
        const limit = Math.max(0, (photoSide * scale - stageSide) / 2)
        return clamp(to[axis] - ((from[axis] - old[axis]) * scale) / old.scale, -limit, limit)
      }
      return { scale, x: offset('x', width, stage.width), y: offset('y', height, stage.height) }
    })

  // The point between the fingers, measured from the stage's centre, and how far apart they are.
  function readFingers({ nativeEvent: { touches } }) {
    const [first, second = first] = touches
    return {
      count: touches.length,
      x: (first.pageX + second.pageX - stage.width) / 2,
      y: (first.pageY + second.pageY - stage.height) / 2,
      spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1
    }
  }

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      Object.assign(gesture, { fingers: readFingers(event), travelled: 0 })
    },
    onResponderMove(event) {
      const [before, now] = [gesture.fingers, readFingers(event)]
      gesture.fingers = now
      gesture.travelled += now.count > 1 ? Infinity : Math.hypot(now.x - before.x, now.y - before.y)
      if (now.count === before.count) change(now.spread / before.spread, before, now)
    },
    onResponderRelease({ nativeEvent: { timestamp } }) {
      const isTap = gesture.travelled <= TAP_SLOP
      const isDoubleTap = isTap && timestamp - gesture.lastTapAt <= DOUBLE_TAP_MS
      gesture.lastTapAt = isTap && !isDoubleTap ? timestamp : -Infinity
      if (isDoubleTap) change(zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE, gesture.fingers)
    }
  }

  return {
    handlers,
    transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }],
    canZoomIn: zoom.scale < MAX_SCALE,
    canZoomOut: zoom.scale > 1,
    zoomIn: () => change(BUTTON_STEP),
    zoomOut: () => change(1 / BUTTON_STEP)
  }
}
