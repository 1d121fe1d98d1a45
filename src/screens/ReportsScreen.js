import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import EmptyNote from '../components/EmptyNote';
import ExpenseTotals from '../components/ExpenseTotals';
import LongList from '../components/LongList';
import Page from '../components/Page';
import Panel from '../components/Panel';
import ProGate from '../components/ProGate';
import ProgressNote from '../components/ProgressNote';
import ReportChoices from '../components/ReportChoices';
import SideBySide from '../components/SideBySide';
import SwitchRow from '../components/SwitchRow';
import TotalsTiles from '../components/TotalsTiles';
import TripCard from '../components/TripCard';
import Words from '../components/Words';
import { useToday } from '../hooks/useClock';
import { useSharing } from '../hooks/useSharing';
import { counted } from '../rules/text';
import { shareReportCsv, shareReportPdf } from '../store/documentActions';
import { reportOf } from '../store/queries/report';
import { selectIsPro, selectPages, selectUnit } from '../store/selectors';

export default function ReportsScreen({ navigation, route }) {
  const pages = useSelector(selectPages);
  const unit = useSelector(selectUnit);
  const today = useToday();
  const [choices, setChoices] = useState({
    period: 'monthly',
    anchor: route.params?.anchor ?? today,
    client: null,
    plate: null,
  });
  const report = useMemo(() => reportOf(pages, choices), [pages, choices]);
  const { share, receiptsSwitch, busy, progress } = useSharing();

  if (!useSelector(selectIsPro)) {
    return (
      <Page title="Reports">
        <ProGate feature="reports" title="Daily, weekly and monthly reports" />
      </Page>
    );
  }

  const header = (
    <>
      <ReportChoices
        choices={choices}
        report={report}
        onChange={(changes) => setChoices({ ...choices, ...changes })}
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
  const footer = (
    <>
      {busy && <ProgressNote label="Building the report" percent={progress} />}
      <SideBySide>
        <ActionButton
          title="Export CSV"
          look="outlined"
          disabled={busy}
          onPress={() => share(shareReportCsv, { report })}
        />
        <ActionButton
          title="Generate PDF"
          disabled={busy}
          onPress={() => share(shareReportPdf, { report })}
        />
      </SideBySide>
    </>
  );

  return (
    <Page title="Reports" scrollsItself footer={footer}>
      <LongList
        data={report.trips}
        renderItem={({ item }) => (
          <TripCard
            trip={item}
            onPress={() => navigation.navigate('TripDetail', { tripId: item.id })}
          />
        )}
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
    </Page>
  );
}
