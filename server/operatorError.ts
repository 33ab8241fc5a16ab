/** Something for whoever runs the server to put right. It is printed without a stack. */
export class OperatorError extends Error {}
