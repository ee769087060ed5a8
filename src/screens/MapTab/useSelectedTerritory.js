import { useState } from 'react'

import { isInPolygon, isWithin } from '../../../rules/geography'
import { boundsOfView } from '../../tools/mercator'

// Returns `[territory, select]`. The choice ends when the territory leaves the view or is not drawn.
export function useSelectedTerritory(isDrawn, view, size) {
  const [territory, select] = useState(null)

  const bounds = boundsOfView(view, size)
  const isInView = ({ corners }) =>
    corners.some(corner => isWithin(corner, bounds)) || isInPolygon(view, corners)
  if (territory && !(isDrawn && isInView(territory))) select(null)

  return [territory, select]
}
