// An expected failure, whose `reason` the screens turn into a message.
export class AppError extends Error {
  constructor(reason, details) {
    super(reason)
    Object.assign(this, { reason, ...details })
  }
}

const PROGRAMMING_ERRORS = ['TypeError', 'ReferenceError', 'SyntaxError']

// For `catch`: turns a library's error into an AppError. A bug is not passed off as that reason.
export const rethrowAs = reason => cause => {
  if (cause instanceof AppError || PROGRAMMING_ERRORS.includes(cause.name)) throw cause
  throw new AppError(reason, { cause })
}
