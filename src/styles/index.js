export { AppThemeProvider, useAppTheme, useStyles } from './AppThemeProvider'
export { MARKER_IMAGES, MARKER_SIZE } from './markerImages'
