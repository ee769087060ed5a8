export const PRETEND_POSITION = { lat: 56.3012, lng: 8.5534 }

export const SAMPLE_AREAS = [
  { lat: 56.26, lng: 8.5 },
  { lat: 55.6, lng: 8.9 },
  { lat: 56.84, lng: 10.15 },
  { lat: 56.12, lng: 9.45 },
  { lat: 57.4, lng: 10.25 },
  { lat: 55.05, lng: 9.1 },
  { lat: 56.95, lng: 8.65 }
]
