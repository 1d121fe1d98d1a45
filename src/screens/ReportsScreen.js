import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import Page from '../components/Page';
import ProGate from '../components/ProGate';
import ProgressNote from '../components/ProgressNote';
import ReportPreview from '../components/ReportPreview';
import SideBySide from '../components/SideBySide';
import { useToday } from '../hooks/useClock';
import { useSharing } from '../hooks/useSharing';
import { shareReportCsv, shareReportPdf } from '../store/documentActions';
import { reportOf } from '../store/queries/report';
import { selectIsPro, selectPages } from '../store/selectors';

export default function ReportsScreen({ route }) {
  const pages = useSelector(selectPages);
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
      <ReportPreview
        report={report}
        choices={choices}
        onChoicesChange={setChoices}
        receiptsSwitch={receiptsSwitch}
      />
    </Page>
  );
}
