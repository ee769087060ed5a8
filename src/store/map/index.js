export { MAP_SETTINGS_QUERY, useMapSettings } from './mapSettings'
export { NewReportsProvider, useNewReportIds } from './NewReports'
export { ShownReportsProvider, useShownReports } from './ShownReports'
export { useVisit, VISIT_QUERY } from './visit'
