import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { rangeOf } from '../rules/periods';
import { selectSettings } from '../store/selectors';
import { useToday } from './useClock';

export function useDashboardRange() {
  const { from, to } = rangeOf(useSelector(selectSettings), useToday());
  return useMemo(() => ({ from, to }), [from, to]);
}
