import { APPEARANCES } from '../../../rules/status'
import { toRadians } from '../../../rules/geography'
import { MARKER_SIZE } from '../../styles'

// A group is drawn as a paw print: a pad with the count, and a toe for each appearance in it.
// Lengths are in dp.
export const PAD_SIZE = 34
export const TOE_SIZE = 25
const TOE_DISTANCE = 24
const TOE_ANGLE = toRadians(45)
const PAD_CENTRE_Y = TOE_SIZE / 2 + TOE_DISTANCE

function pawShape(toeCount) {
  const angles = Array.from(
    { length: toeCount },
    (_, toe) => (toe - (toeCount - 1) / 2) * TOE_ANGLE
  )
  const width = Math.max(
    MARKER_SIZE,
    Math.ceil(2 * TOE_DISTANCE * Math.sin(angles.at(-1)) + TOE_SIZE)
  )
  return {
    width,
    height: Math.ceil(PAD_CENTRE_Y + PAD_SIZE / 2) + 4,
    pad: { left: (width - PAD_SIZE) / 2, top: PAD_CENTRE_Y - PAD_SIZE / 2 },
    toes: angles.map(angle => ({
      left: width / 2 + TOE_DISTANCE * Math.sin(angle) - TOE_SIZE / 2,
      top: PAD_CENTRE_Y - TOE_DISTANCE * Math.cos(angle) - TOE_SIZE / 2
    }))
  }
}

const SINGLE = { width: MARKER_SIZE, height: MARKER_SIZE }
const PAWS = APPEARANCES.map((_, index) => pawShape(index + 1))

// The box that a marker fills, and for a group where its parts lie in that box.
export const shapeOf = (reportCount, appearanceCount) =>
  reportCount === 1 ? SINGLE : PAWS[appearanceCount - 1]
