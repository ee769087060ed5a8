import { memo, useRef, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { relativeTo, WHOLE } from '../../../device/photo/geometry'

import { dragBox, dragCrop, isTap } from './drags'

// Room for a finger beside the photo, clear of the system's swipe from the screen's edge.
const MARGIN = 28

// Shows the photo with its `edits`, and calls `onEdit` with new ones at the end of each drag. The
// 'crop' tool shows the whole photo, and the 'box' tool enlarges what is inside the frame.
export function EditorCanvas({ uri, aspectRatio, edits, tool, disabled, onEdit }) {
  const { t } = useTranslation()
  const [canvas, setCanvas] = useState(null)
  const [dragged, setDragged] = useState(null)
  const start = useRef(null)

  const applyDrag = tool === 'crop' ? dragCrop : dragBox
  const view = tool === 'crop' ? WHOLE : edits.crop
  const shown = dragged ?? edits
  const fit = canvas && fitView(view, aspectRatio, canvas)

  function dragTo({ pageX, pageY }) {
    const { locationX: x, locationY: y } = start.current
    const to = fit.pointAt(x + pageX - start.current.pageX, y + pageY - start.current.pageY)
    return { from: fit.pointAt(x, y), to, dp: fit.dp }
  }

  function endDrag() {
    start.current = null
    setDragged(null)
  }

  const handlers = {
    onStartShouldSetResponder: () => !disabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
      start.current = { locationX, locationY, pageX, pageY }
    },
    // A pinch draws nothing.
    onResponderStart: ({ nativeEvent }) => nativeEvent.touches.length > 1 && endDrag(),
    onResponderMove({ nativeEvent }) {
      const drag = start.current && dragTo(nativeEvent)
      setDragged(drag && !isTap(drag) ? applyDrag(edits, drag) : null)
    },
    onResponderRelease({ nativeEvent }) {
      const next = start.current ? applyDrag(edits, dragTo(nativeEvent)) : edits
      endDrag()
      if (next !== edits) onEdit(next)
    },
    onResponderTerminate: endDrag
  }

  return (
    <View
      accessible
      testID="editor-canvas"
      role="img"
      aria-label={t('photo.yours')}
      style={styles.root}
      onLayout={({ nativeEvent }) => setCanvas(nativeEvent.layout)}
      {...(fit && handlers)}
    >
      {fit && (
        <View testID="editor-view" style={[styles.view, fit.size]}>
          <View style={styles.clipped}>
            <Photo uri={uri} view={view} />
            {shown.boxes.map((box, index) => (
              <View key={index} testID="box" style={[styles.box, placed(relativeTo(view, box))]} />
            ))}
          </View>
          {tool === 'crop' && <CropFrame crop={shown.crop} />}
        </View>
      )}
    </View>
  )
}

// Fits `view`, a part of the photo, to the middle of the canvas. Gives its `size` in dp, and what
// turns the canvas's dp into fractions of the whole photo.
function fitView({ left, top, right, bottom }, aspectRatio, canvas) {
  const viewRatio = (aspectRatio * (right - left)) / (bottom - top)
  const width = Math.min(canvas.width - 2 * MARGIN, (canvas.height - 2 * MARGIN) * viewRatio)
  const height = width / viewRatio
  const dp = { x: (right - left) / width, y: (bottom - top) / height }
  const pointAt = (x, y) => ({
    x: (left + right) / 2 + (x - canvas.width / 2) * dp.x,
    y: (top + bottom) / 2 + (y - canvas.height / 2) * dp.y
  })
  return { size: { width, height }, dp, pointAt }
}

const percent = fraction => `${(100 * fraction).toFixed(3)}%`

const placed = ({ left, top, right, bottom }) => ({
  position: 'absolute',
  left: percent(left),
  top: percent(top),
  width: percent(right - left),
  height: percent(bottom - top)
})

const Photo = memo(function Photo({ uri, view }) {
  return <Image source={{ uri }} resizeMode="stretch" style={placed(relativeTo(view, WHOLE))} />
})

function CropFrame({ crop }) {
  const outside = [
    { ...WHOLE, bottom: crop.top },
    { ...WHOLE, top: crop.bottom },
    { ...crop, left: 0, right: crop.left },
    { ...crop, left: crop.right, right: 1 }
  ]

  return (
    <>
      {outside.map((part, index) => (
        <View key={index} style={[styles.shade, placed(part)]} />
      ))}
      <View testID="crop-frame" style={[styles.frame, placed(crop)]}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
      </View>
    </>
  )
}

const GRIP = 4
const CORNERS = [
  { left: -GRIP, top: -GRIP, borderLeftWidth: GRIP, borderTopWidth: GRIP },
  { right: -GRIP, top: -GRIP, borderRightWidth: GRIP, borderTopWidth: GRIP },
  { left: -GRIP, bottom: -GRIP, borderLeftWidth: GRIP, borderBottomWidth: GRIP },
  { right: -GRIP, bottom: -GRIP, borderRightWidth: GRIP, borderBottomWidth: GRIP }
]

// Dark in both themes, but not black, so that a box or a trail camera's stamp stands out from it.
const styles = StyleSheet.create({
  root: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#262E32',
    // A browser would otherwise take the drag for a scroll or a selection.
    touchAction: 'none',
    userSelect: 'none'
  },
  // Touches land on the canvas, so that they are measured from its corner.
  view: { pointerEvents: 'none' },
  clipped: { flex: 1, overflow: 'hidden' },
  // The outline shows a box on a night photo. It is not published.
  box: { backgroundColor: 'black', borderWidth: 1, borderColor: '#FFFFFFAA' },
  shade: { backgroundColor: '#000000A6' },
  frame: { borderWidth: 1, borderColor: 'white' },
  corner: { position: 'absolute', width: 22, height: 22, borderColor: 'white' }
})
