import { Refusal } from '../rules/refusal';
import { demand } from './selectors';
import { lockChanged } from './slices/lock';

const LOCK_AFTER_MS = 60000;

// The lock holds without the app switcher's shield, so a failure to set that stops nothing.
const shield = (lock, on) => Promise.allSettled([lock.shield(on)]);

/** Verifying starts the 60 s again. They go on counting if the app is in the background by then. */
const verified = (changes) => (dispatch, getState) =>
  dispatch(lockChanged({ ...changes, leftAt: getState().lock.leftAt && Date.now() }));

const refreshEnrolment =
  () =>
  async (dispatch, _getState, { lock }) => {
    const enrolment = await lock.enrolment().catch(() => 'unknown');
    dispatch(lockChanged({ canEnable: enrolment === 'biometrics' }));
    return enrolment;
  };

/** A flag that can't be read counts as on. */
export const readLockFlag =
  () =>
  async (dispatch, _getState, { lock }) => {
    const enabled = await lock.readFlag().catch(() => true);
    dispatch(lockChanged({ enabled, locked: enabled }));
    if (enabled) await shield(lock, true);
    await dispatch(refreshEnrolment());
  };

/** Resolves with whether the app is now open. */
export const unlock =
  () =>
  async (dispatch, _getState, { lock }) => {
    if (await lock.verify('Unlock Haulnote').catch(() => false)) {
      dispatch(verified({ locked: false }));
      return true;
    }
    if ((await dispatch(refreshEnrolment())) !== 'none') return false;
    // With no passcode there is nothing to verify with, and the owner would be shut out for good.
    await Promise.allSettled([lock.writeFlag(false), lock.shield(false)]);
    dispatch(lockChanged({ enabled: false, locked: false, leftAt: null, lapsed: true }));
    return true;
  };

export const setLock =
  (enabled) =>
  async (dispatch, getState, { lock }) => {
    if (enabled) demand(getState(), 'lock');
    if (!(await lock.verify(`Turn the lock ${enabled ? 'on' : 'off'}`))) {
      throw new Refusal(`Not verified, so the lock stays ${enabled ? 'off' : 'on'}.`);
    }
    await lock.writeFlag(enabled);
    dispatch(verified({ enabled, lapsed: false }));
    await shield(lock, enabled);
  };

export const acknowledgeLapse = () => lockChanged({ lapsed: false });

export const noteBackground = () => (dispatch, getState) =>
  dispatch(lockChanged({ leftAt: getState().lock.leftAt ?? Date.now() }));

/** Timers stop in the background, so the times are compared. A clock gone backwards locks. */
export const lockIfAwayTooLong = () => (dispatch, getState) => {
  const { enabled, locked, leftAt } = getState().lock;
  const away = leftAt === null ? 0 : Date.now() - leftAt;
  const tooLong = away >= LOCK_AFTER_MS || away < 0;
  dispatch(lockChanged({ leftAt: null, locked: locked || (enabled && tooLong) }));
  return dispatch(refreshEnrolment());
};
