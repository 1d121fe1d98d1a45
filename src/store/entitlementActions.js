import { Refusal } from '../rules/refusal';
import { tierAt } from '../rules/tiers';
import { commit } from './commit';
import { demand, selectIsPro } from './selectors';
import { entitlementChanged } from './slices/entitlement';
import { sessionChanged } from './slices/session';

/** Rejects with ProNeeded unless the tier allows one more of `feature`. */
export const checkAllowed = (feature) => async (_dispatch, getState) => demand(getState(), feature);

/** A trial that was seen to end stays ended, even if the clock is set back. */
function settled(known, told) {
  const isOver = known.tier === 'free' && known.trialUsed && known.expiresAt === told.expiresAt;
  const tier = told.tier === 'trial' && isOver ? 'free' : tierAt(told, Date.now());
  const expiresAt = tier === 'free' ? (told.expiresAt ?? known.expiresAt) : told.expiresAt;
  return entitlementChanged({ tier, expiresAt: expiresAt ?? null, trialUsed: told.trialUsed });
}

/** Never rejects: while the store can't be reached, the last known entitlement stays in force. */
export const refreshEntitlement =
  () =>
  async (dispatch, getState, { billing }) => {
    const askStore = async () => {
      await dispatch(commit(({ entitlement }) => settled(entitlement, entitlement)));
      if (!billing) return;
      const asked = getState().entitlement;
      const told = await billing.getStatus();
      dispatch(sessionChanged({ offer: told.offer ?? null }));
      // A slow answer must not undo a purchase that was made while it was on its way.
      await dispatch(commit(({ entitlement }) => entitlement === asked && settled(asked, told)));
    };
    await Promise.allSettled([askStore()]);
  };

const NO_STORE = "Purchases aren't available in this version of Haulnote.";
const REFUSED = 'The store refused the request. Your plan is unchanged.';
const UNREACHABLE =
  "The store can't be reached. Your plan is unchanged. Try again when you are online.";
const NOT_SAVED =
  "The store's answer couldn't be saved. Free some storage, then use Restore purchases.";

/** `call` is 'startTrial', 'subscribe' or 'restore'. Resolves with whether the user now has Pro. */
export const askBilling =
  (call) =>
  async (dispatch, getState, { billing }) => {
    if (!billing) throw new Refusal(NO_STORE);
    const told = await billing[call]().catch((cause) => {
      if (cause.code === 'cancelled') return null;
      throw new Refusal(cause.code === 'refused' ? REFUSED : UNREACHABLE, { cause });
    });
    if (!told) return false;
    await dispatch(commit(({ entitlement }) => settled(entitlement, told))).catch((cause) => {
      throw new Refusal(NOT_SAVED, { cause });
    });
    if (selectIsPro(getState())) return true;
    throw new Refusal(
      call === 'restore'
        ? 'The store has no active subscription for this account.'
        : "The store hasn't confirmed the purchase yet. Your plan is unchanged for now.",
    );
  };
