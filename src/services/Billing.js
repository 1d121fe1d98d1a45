/**
 * Billing: what the app needs from an app store in order to sell Pro.
 *
 * An entry file hands an adapter in as `services.billing`. Without one, the app says that
 * purchases are unavailable. docs/billing-adapter.md tells how to write and test one.
 *
 * A call that gives no answer rejects with an Error, and leaves the account as it was. Its `code`
 * is 'refused' when the store said no, and 'cancelled' when the user backed out. Anything else
 * means that the store could not be reached.
 *
 * @typedef {object} Billing
 * @property {() => Promise<BillingStatus>} getStatus Reads the account and shows nothing.
 * @property {() => Promise<BillingStatus>} startTrial Starts the account's one 14-day trial.
 * @property {() => Promise<BillingStatus>} subscribe Runs the store's purchase.
 * @property {() => Promise<BillingStatus>} restore Looks for earlier purchases. Finding none is
 *   not an error.
 *
 * @typedef {object} BillingStatus
 * @property {'free' | 'trial' | 'pro'} tier
 * @property {string | null} expiresAt The end of the trial or the paid period, in ISO 8601.
 * @property {boolean} trialUsed
 * @property {BillingOffer} [offer] What a subscription costs, where the store has said.
 *
 * @typedef {object} BillingOffer
 * @property {string} price As the store writes it, with its currency.
 * @property {string} period What the price pays for, such as 'month'.
 * @property {string} termsUrl
 * @property {string} privacyUrl
 */
