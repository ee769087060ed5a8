import { PRETEND_POSITION } from './places.js'

// Stands in for the browser's location service, so that the app itself knows of no demo.
const coords = { latitude: PRETEND_POSITION.lat, longitude: PRETEND_POSITION.lng, accuracy: 12 }

navigator.permissions.query = async () => ({ state: 'granted' })
navigator.geolocation.getCurrentPosition = onPosition =>
  setTimeout(onPosition, 300, { coords, timestamp: Date.now() })
