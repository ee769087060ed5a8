// An error whose `reason` the screens can turn into a message.
export const failure = (reason, cause) => Object.assign(new Error(reason, { cause }), { reason })

// For `catch`: gives a library's error this reason, and lets a failure keep its own.
export const failingAs = reason => error => {
  throw error.reason ? error : failure(reason, error)
}
