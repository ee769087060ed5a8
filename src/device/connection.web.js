// netinfo is not used here: in Chromium it misses these two events.
const EVENTS = ['online', 'offline']

export function watchConnection(listener) {
  const tell = () => listener(navigator.onLine)
  EVENTS.forEach(name => window.addEventListener(name, tell))
  tell()
  return () => EVENTS.forEach(name => window.removeEventListener(name, tell))
}
