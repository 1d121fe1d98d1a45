import { timeOf } from './moments';
import { Refusal } from './refusal';

export const FREE_ENTITLEMENT = { tier: 'free', expiresAt: null, trialUsed: false };

/** How many of each thing the free tier allows, and what the Pro sheet says past that. */
export const FEATURES = {
  trips: { free: 5, reason: 'The free plan holds 5 trips.' },
  plates: { free: 2, reason: 'The free plan holds 2 plates.' },
  files: { free: 1, reason: 'The free plan holds 1 file in each group.' },
  signature: { free: 0, reason: 'Signatures are part of Pro.' },
  tripPdf: { free: 0, reason: 'Trip PDFs are part of Pro.' },
  reports: { free: 0, reason: 'Reports are part of Pro.' },
  statistics: { free: 0, reason: 'Charts and detailed statistics are part of Pro.' },
  backup: { free: 0, reason: 'Cloud backup is part of Pro.' },
  lock: { free: 0, reason: 'The biometric lock is part of Pro.' },
};

export class ProNeeded extends Refusal {
  constructor(feature) {
    super(FEATURES[feature].reason);
    this.feature = feature;
  }
}

/** A trial ends by the clock. A paid tier holds until the store says otherwise. */
export const tierAt = ({ tier, expiresAt }, now) =>
  tier === 'trial' && !(now < timeOf(expiresAt)) ? 'free' : tier;

const TRIAL_REMINDER_MS = 3 * 24 * 60 * 60 * 1000;

export const isTrialEndingSoon = (entitlement, now) =>
  tierAt(entitlement, now) === 'trial' && timeOf(entitlement.expiresAt) - now <= TRIAL_REMINDER_MS;

/** How many more of `feature` the tier allows, when `used` exist. */
export const roomFor = (tier, feature, used = 0) =>
  tier === 'free' ? Math.max(0, FEATURES[feature].free - used) : Infinity;
