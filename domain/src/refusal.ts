export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429;

/** A "no" in words fit to show a person. The server answers with its status. */
export class Refusal extends Error {
  readonly status: RefusalStatus;

  constructor(status: RefusalStatus, message: string) {
    super(message);
    this.status = status;
  }
}
