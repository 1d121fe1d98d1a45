import { memo } from 'react';
import { useSelector } from 'react-redux';
import { counted } from '../rules/text';
import { selectUnit } from '../store/selectors';
import EmptyNote from './EmptyNote';
import ExpenseTotals from './ExpenseTotals';
import LongList from './LongList';
import Panel from './Panel';
import ReportChoices from './ReportChoices';
import ReportRow from './ReportRow';
import SwitchRow from './SwitchRow';
import TotalsTiles from './TotalsTiles';
import Words from './Words';

/** The filters, totals and trips of `report`. Memoized, so that progress updates skip the list. */
function ReportPreview({ report, choices, onChoicesChange, receiptsSwitch }) {
  const unit = useSelector(selectUnit);

  const header = (
    <>
      <ReportChoices
        choices={choices}
        report={report}
        onChange={(changes) => onChoicesChange({ ...choices, ...changes })}
      />
      <TotalsTiles totals={report.totals} unit={unit} />
      <Panel title="Receipts" flush>
        <ExpenseTotals trips={report.trips} />
        <SwitchRow hint="In the next PDF or CSV" {...receiptsSwitch} />
      </Panel>
      {report.trips.length > 0 && (
        <Words look="title" level={2}>
          {counted(report.trips.length, 'trip')}
        </Words>
      )}
    </>
  );

  return (
    <LongList
      data={report.trips}
      renderItem={({ item }) => <ReportRow trip={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyNote
          icon="calendar-outline"
          tone="plain"
          title="No trips in this period"
          message="A trip counts on the day that it ended."
        />
      }
    />
  );
}

export default memo(ReportPreview);
