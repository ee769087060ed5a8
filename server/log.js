const MAX_UNWRITTEN_BYTES = 2 ** 20

// A log that cannot be written is no reason to stop serving, and there is nowhere to report it.
export function openLog(stream = process.stderr) {
  stream.on('error', () => {})
  return entry => {
    if (stream.writableLength > MAX_UNWRITTEN_BYTES) return
    stream.write(`${JSON.stringify({ time: new Date().toISOString(), ...entry })}\n`)
  }
}
