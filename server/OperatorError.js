// An error that the operator can fix. Its message is the one line that the command prints.
export class OperatorError extends Error {}
