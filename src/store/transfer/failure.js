import { Refusal } from '../../rules/refusal';

/** A refusal keeps its own words. Any other error gets `message`, and may pass on a second try. */
export const failure = (cause, message) =>
  cause instanceof Refusal ? cause : new Refusal(message, { cause, canRetry: true });
