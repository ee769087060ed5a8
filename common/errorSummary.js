const STACK_FRAME = /^\s+at /

// All that a log may say of an error. Its message is left out, since it can quote a position, a
// code or a note.
export function summariseError(error) {
  const stack = String(error?.stack).replace(error?.message, '')
  return {
    // A DOMException's code is a number that says less than its name.
    error: typeof error?.code === 'string' ? error.code : (error?.name ?? typeof error),
    frames: stack
      .split('\n')
      .filter(line => STACK_FRAME.test(line))
      .map(line => line.trim())
  }
}
