export { MAP_SETTINGS_QUERY, useMapSettings } from './mapSettings'
export { useNewReportIds } from './useNewReportIds'
export { useShownReports } from './useShownReports'
export { useVisit, VISIT_QUERY } from './visit'
