import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import EmptyNote from '../components/EmptyNote';
import Page from '../components/Page';
import ProGate from '../components/ProGate';
import RangeChooser from '../components/RangeChooser';
import StatisticsPanel from '../components/StatisticsPanel';
import { useDashboardRange } from '../hooks/useDashboardRange';
import { showRange } from '../rules/periods';
import { statisticsOf } from '../store/queries/statistics';
import { selectPages, selectPlates, selectUnit } from '../store/selectors';

export default function StatisticsScreen() {
  const pages = useSelector(selectPages);
  const plates = useSelector(selectPlates);
  const unit = useSelector(selectUnit);
  const range = useDashboardRange();
  const { byPlate, byCategory } = useMemo(
    () => statisticsOf(pages, plates, range),
    [pages, plates, range],
  );

  return (
    <Page title="Detailed statistics">
      <ProGate feature="statistics" title="Statistics by plate and category">
        <RangeChooser range={range} />
        {byPlate.length ? (
          <>
            <StatisticsPanel
              title="By plate"
              rows={byPlate}
              unit={unit}
              note="Between trips is what the odometer gained from the end of one logged trip to the start of the next."
            />
            <StatisticsPanel title="By category" rows={byCategory} unit={unit} />
          </>
        ) : (
          <EmptyNote
            icon="stats-chart-outline"
            title="No completed trips"
            message={`None ended in ${showRange(range)}. Try another range.`}
          />
        )}
      </ProGate>
    </Page>
  );
}
