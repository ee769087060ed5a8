import { useMemo, useState } from 'react'

import { CREDITS_HEIGHT } from '../../device/map'
import { useAppTheme } from '../../styles'

// On a lower map the zoom buttons lie in a row, which leaves more height for Denmark.
const MIN_HEIGHT_FOR_COLUMN = 600

// Where MapControls puts its buttons on a map of that `size`. Markers keep out of their `boxes`, and
// all of Denmark fits between the `insets`.
export function useControlLayout({ width, height }) {
  const { insets, target, unit } = useAppTheme()
  // It depends on the text, so it is measured.
  const [toolbarWidth, setToolbarWidth] = useState(0)

  return useMemo(() => {
    const isZoomColumn = height - insets.bottom >= MIN_HEIGHT_FOR_COLUMN
    const right = width - insets.right - unit
    const boxAbove = (bottom, width, height) => ({
      left: right - width,
      top: bottom - height,
      width,
      height
    })

    const top = boxAbove(unit + 2 * target, target, 2 * target)
    const footHeight = insets.bottom + CREDITS_HEIGHT
    const credits = { left: 0, top: height - footHeight, width, height: footHeight }
    const toolbar = boxAbove(credits.top, toolbarWidth, target)
    const zoom = isZoomColumn
      ? boxAbove(toolbar.top - unit, target, 3 * target)
      : boxAbove(toolbar.top - unit, 3 * target, target)

    return {
      isZoomColumn,
      boxes: [top, zoom, toolbar, credits],
      // On a low map the top's buttons need no inset, since they lie over Sweden.
      insets: { top: isZoomColumn ? top.height : 0, bottom: height - zoom.top },
      onToolbarLayout: ({ nativeEvent: { layout } }) =>
        layout.width > 0 && setToolbarWidth(layout.width)
    }
  }, [width, height, insets, target, unit, toolbarWidth])
}
