export function logToStderr(entry) {
  process.stderr.write(`${JSON.stringify({ time: new Date().toISOString(), ...entry })}\n`)
}

// An error's message and stack can quote what was sent, so only its class is ever logged.
export const classOf = error => error.code ?? error.name
