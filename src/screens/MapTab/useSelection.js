import { useState } from 'react'

import { panView } from '../../tools/mercator'

// The part of the map that stays visible above the sheet, and its least height in dp.
const STRIP_SHARE = 0.2
const MIN_STRIP_HEIGHT = 88

// The reports that are open in the sheet. While there are any, `camera` holds their marker above
// the sheet. The person's own view is not changed, and the map returns to it afterwards.
export function useSelection({ view, moveTo }, size) {
  const [selection, setSelection] = useState(null)

  const stripHeight = Math.max(MIN_STRIP_HEIGHT, size.height * STRIP_SHARE)

  return {
    ...selection,
    maxSheetHeight: size.height - stripHeight,
    open(reports, markerView) {
      const camera = {
        ...panView(markerView, 0, (size.height - stripHeight) / 2),
        isAnimated: true
      }
      setSelection({ ids: reports.map(({ id }) => id), camera })
    },
    close() {
      setSelection(null)
      moveTo(view)
    }
  }
}
