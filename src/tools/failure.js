// An error whose `reason` the screens can turn into a message.
export const failure = (reason, details) => Object.assign(new Error(reason), { reason, ...details })

// For `catch`: gives a library's error this reason, and lets a failure keep its own.
export const failingAs = reason => cause => {
  throw cause.reason ? cause : failure(reason, { cause })
}
