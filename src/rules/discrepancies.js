import { counted } from './text';

// `loadingReading` is null at loading, and at delivery when none was recorded at loading.

export function describeSealDiscrepancy({ reading: isIntact, loadingReading: wasIntact }) {
  if (isIntact) return null;
  return wasIntact ? 'Seal broken since loading' : 'Seal found broken';
}

export function describePalletDiscrepancy({ reading, loadingReading, cargo }) {
  const difference = reading - (loadingReading ?? cargo.palletCount);
  if (difference === 0) return null;
  const direction = difference < 0 ? 'fewer' : 'more';
  const baseline = loadingReading === null ? `the ${cargo.palletCount} stated` : 'at loading';
  return `${counted(Math.abs(difference), 'pallet')} ${direction} than ${baseline}`;
}
