// An error whose `reason` the screens can turn into a message.
export const failure = (reason, cause) => Object.assign(new Error(reason, { cause }), { reason })
