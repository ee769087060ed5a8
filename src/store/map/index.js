export { MAP_SETTINGS_QUERY, useMapSettings } from './mapSettings'
export { ShownReportsProvider, useShownReports } from './ShownReports'
export { useNewReportIds } from './useNewReportIds'
export { useVisit, VISIT_QUERY } from './visit'
