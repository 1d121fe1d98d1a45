import { createMemoryStorage } from './memoryStorage';

const KEY = 'haulnote.dev.billing';
const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 14;
const PAID_DAYS = 30;
const FREE = { tier: 'free', expiresAt: null, trialUsed: false };
const OFFER = {
  price: '€7.99',
  period: 'month',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

/**
 * An app store that sells Pro for nothing. `storage` is shaped like localStorage, and may be
 * asynchronous. `grantPro` and `expire` are what would happen outside the app.
 */
export function createBillingStandIn({
  storage = createMemoryStorage(),
  now = () => Date.now(),
} = {}) {
  const inDays = (days) => new Date(now() + days * DAY_MS).toISOString();

  async function readAccount() {
    const account = { ...FREE, ...JSON.parse(await storage.getItem(KEY)) };
    if (!account.expiresAt || Date.parse(account.expiresAt) > now()) return account;
    // A trial runs out, while a subscription renews.
    return account.tier === 'pro'
      ? { ...account, expiresAt: inDays(PAID_DAYS) }
      : { ...account, tier: 'free', expiresAt: null };
  }

  const getStatus = async () => ({ ...(await readAccount()), offer: OFFER });

  async function change(fields) {
    await storage.setItem(KEY, JSON.stringify({ ...(await readAccount()), ...fields }));
    return getStatus();
  }

  async function startTrial() {
    const { tier, trialUsed } = await readAccount();
    if (trialUsed || tier !== 'free') {
      throw Object.assign(new Error('This account cannot start a trial.'), { code: 'refused' });
    }
    return change({ tier: 'trial', expiresAt: inDays(TRIAL_DAYS), trialUsed: true });
  }

  const subscribe = () => change({ tier: 'pro', expiresAt: inDays(PAID_DAYS) });

  return {
    getStatus,
    startTrial,
    subscribe,
    restore: getStatus,
    grantPro: subscribe,
    expire: () => change({ tier: 'free', expiresAt: null }),
  };
}
