// The side of a marker's picture in dp. The report's position is its centre.
export const MARKER_SIZE = 44
