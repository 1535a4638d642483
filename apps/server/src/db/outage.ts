/** The database cannot serve now, through no fault of the request. The same call may work later. */
export class Outage extends Error {
  override readonly name = 'Outage';
  /** The driver's code. Logs keep it, and drop the message. */
  readonly code: string | undefined;

  constructor(cause: unknown) {
    const { code, message } = cause as NodeJS.ErrnoException;
    // A refusal from each of a host's addresses comes as one error with no message.
    super(message || code, { cause });
    this.code = code;
  }
}
