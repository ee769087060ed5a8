export { LookProvider, useLook, useStyles } from './LookProvider'
export { MARKER_IMAGES, MARKER_SIZE } from './markerImages'
