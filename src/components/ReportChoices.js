import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { optionsOf } from '../rules/fields';
import { PERIODS } from '../rules/periods';
import { narrowingsOf } from '../store/queries/report';
import { selectPages, selectPlates } from '../store/selectors';
import Cluster from './Cluster';
import FilterPill from './FilterPill';
import MomentBox from './MomentBox';
import PillRow from './PillRow';
import Stepper from './Stepper';

/** The period of a report, its date, and the client or plate that it is narrowed to. */
export default function ReportChoices({ choices, report, onChange }) {
  const { period, anchor, client, plate } = choices;
  const pages = useSelector(selectPages);
  const plates = useSelector(selectPlates);
  const narrowings = useMemo(
    () => narrowingsOf(pages, plates, report.range),
    [pages, plates, report.range],
  );
  const { noun, step } = PERIODS[period];

  return (
    <>
      <PillRow
        label="Period"
        options={optionsOf(PERIODS)}
        value={period}
        onChange={(next) => onChange({ period: next })}
      />
      <Stepper noun={noun} onStep={(count) => onChange({ anchor: step(anchor, count) })}>
        <MomentBox
          label="Report date"
          mode="date"
          value={anchor}
          valueText={report.periodText}
          onChange={(day) => onChange({ anchor: day })}
        />
      </Stepper>
      <Cluster>
        <FilterPill
          label="Client"
          all="All clients"
          options={narrowings.clients}
          chosen={client}
          onChange={(next) => onChange({ client: next })}
        />
        <FilterPill
          label="Plate"
          all="All plates"
          options={narrowings.plates}
          chosen={plate}
          onChange={(next) => onChange({ plate: next })}
        />
      </Cluster>
    </>
  );
}
