import { useState } from 'react'

import { panView } from '../../tools/mercator'

// The part of the map that stays visible above the sheet, and its least height in dp.
const STRIP_SHARE = 0.2
const MIN_STRIP_HEIGHT = 88

// The set of `ids` that are open in the sheet. While there are any, `camera` holds their marker above
// the sheet. Afterwards the map returns to where it was, although iOS centres on a tapped marker.
export function useSelection({ view, moveTo }, size) {
  const [selection, setSelection] = useState(null)

  const stripHeight = Math.max(MIN_STRIP_HEIGHT, size.height * STRIP_SHARE)

  return {
    ids: selection?.ids,
    camera: selection?.camera,
    maxSheetHeight: size.height - stripHeight,
    open(reports, markerView) {
      const camera = {
        ...panView(markerView, 0, (size.height - stripHeight) / 2),
        isAnimated: true
      }
      setSelection({ ids: new Set(reports.map(({ id }) => id)), camera, viewBefore: view })
    },
    close() {
      setSelection(null)
      moveTo(selection.viewBefore)
    }
  }
}
