/** A fault that the operator can put right. The command prints its message as one line and exits. */
export class OperatorError extends Error {}
