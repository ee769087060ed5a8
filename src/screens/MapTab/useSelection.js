import { useDeferredValue, useState } from 'react'

import { panView } from '../../tools/mercator'

// The part of the map that stays visible above the sheet, and its least height in dp.
const STRIP_SHARE = 0.2
const MIN_STRIP_HEIGHT = 88

// The set of `ids` that are open in the sheet. While there are any, `onMap` has them with the `camera`
// that holds their marker above the sheet. Afterwards the map returns to where it was, although iOS
// centres on a tapped marker.
export function useSelection({ view, moveTo }, size) {
  const [selection, setSelection] = useState(null)
  // The sheet is drawn first, and the map follows.
  const deferred = useDeferredValue(selection)

  const stripHeight = Math.max(MIN_STRIP_HEIGHT, size.height * STRIP_SHARE)

  return {
    ids: selection?.ids,
    onMap: selection && deferred,
    maxSheetHeight: size.height - stripHeight,
    open(reports, markerView) {
      const camera = {
        ...panView(markerView, 0, (size.height - stripHeight) / 2),
        isAnimated: true
      }
      setSelection({ ids: new Set(reports.map(({ id }) => id)), camera, viewBefore: view })
    },
    // An open pile takes in the reports that have joined its marker, which is one of `groups`.
    followMarker(groups) {
      if (!selection || selection.ids.size === 1) return
      const ids = groups
        .filter(({ reports }) => reports.some(({ id }) => selection.ids.has(id)))
        .flatMap(({ reports }) => reports.map(({ id }) => id))
      if (ids.every(id => selection.ids.has(id))) return
      setSelection({ ...selection, ids: new Set([...selection.ids, ...ids]) })
    },
    close() {
      setSelection(null)
      moveTo(selection.viewBefore)
    }
  }
}
