export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429;

/** The refusals that a writer may overrule: its base was out of date, or its private mark met a shared record. */
export type RefusalReason = 'changed' | 'shared';

/** A "no" in words fit to show a person. The server answers with its status. */
export class Refusal extends Error {
  readonly status: RefusalStatus;
  readonly reason: RefusalReason | undefined;

  constructor(status: RefusalStatus, message: string, reason?: RefusalReason) {
    super(message);
    this.status = status;
    this.reason = reason;
  }
}

/** Runs the work, and returns its refusal in place of throwing it. */
export function orRefusal<T>(work: () => T): T | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
