import { memo } from 'react';
import { useSelector } from 'react-redux';
import { weeklyTotals } from '../rules/totals';
import { selectSettings } from '../store/selectors';
import DeviationLine from './DeviationLine';
import WeeklyBars from './WeeklyBars';

function WeeklyCharts({ trips, range }) {
  const { weeklyTargetKm, unit } = useSelector(selectSettings);
  const weeks = weeklyTotals(trips, range);
  return (
    <>
      <WeeklyBars weeks={weeks} target={weeklyTargetKm} unit={unit} />
      <DeviationLine weeks={weeks} />
    </>
  );
}

export default memo(WeeklyCharts);
