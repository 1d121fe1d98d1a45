import { render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { openPhone } from '../../support/stores';
import { makeTrip } from '../../support/trips';
import { openTab, pressButton } from './actions';
import { flushUpdates } from './device';
import './setup';

export async function mountApp(services) {
  render(<App services={services} />);
  await flushUpdates();
}

/** Mounts the app on a stored logbook. `options` are those of `openPhone`. */
export async function launchApp(options) {
  const { services } = await openPhone(options);
  await mountApp(services);
  return services;
}

/** Simulates process death: only what `services` stored reaches the next mount. */
export async function restartApp(services) {
  screen.unmount();
  await mountApp({ ...services });
}

/** Navigates from any tab to the detail screen of the only trip. */
export async function openTripDetail() {
  await openTab('History');
  await pressButton(/Bursa/);
}

/** Launches with Pro and one trip made from `values`, and opens that trip's detail screen. */
export async function launchOnTripDetail(values, options) {
  const services = await launchApp({ pro: true, trips: [makeTrip(values)], ...options });
  await openTripDetail();
  return services;
}

/** Launches with one trip and the lock enabled. `approves` is the result of each verification. */
export async function launchWithLock({ approves = true } = {}) {
  const { services } = await openPhone({ pro: true, trips: [makeTrip()] });
  Object.assign(services.handles.lock, { flag: true, approves });
  await mountApp(services);
  return services;
}
