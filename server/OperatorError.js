// Something the operator can put right. Its message is the one line that the command prints.
export class OperatorError extends Error {}
