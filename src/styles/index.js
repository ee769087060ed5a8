export { AppThemeProvider, useAppTheme, useStyles } from './AppThemeProvider'
export { MARKER_IMAGES } from './markerImages'
export { MARKER_SIZE } from './markerSize'
export { PALETTES } from './palettes'
