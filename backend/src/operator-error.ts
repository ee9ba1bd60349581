/** A fault that whoever runs the server can mend. The command prints its message and no stack. */
export class OperatorError extends Error {}

/** What the command exits with when it finds the database empty or damaged: EX_DATAERR of sysexits.h. */
export const DAMAGED_EXIT_CODE = 65;
