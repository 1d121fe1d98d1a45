/** An error whose message is written for the user. No other error's message is ever shown. */
export class Refusal extends Error {
  constructor(message, { cause, canRetry = false } = {}) {
    super(message, { cause });
    this.name = 'Refusal';
    this.canRetry = canRetry;
  }
}
