export { AppThemeProvider, useAppTheme, useStyles } from './AppThemeProvider'
export { CREDITS_HEIGHT, MARKER_SIZE, MAX_ZOOM, MIN_ZOOM } from './mapSizes'
export { MARKER_IMAGES } from './markerImages'
export { PALETTES } from './palettes'
