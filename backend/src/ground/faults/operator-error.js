/** A problem that the operator can fix. The command line prints it as one line. */
export class OperatorError extends Error {}
