import { CATEGORIES } from '../rules/categories';
import { optionsOf } from '../rules/fields';
import { dayAt } from '../rules/moments';
import { RANGE_MODES, rangeOf, showRange } from '../rules/periods';
import { STATUSES } from '../rules/trips';
import Cluster from './Cluster';
import FilterPill from './FilterPill';
import RangeFields from './RangeFields';

export const NO_FILTERS = {
  search: '',
  category: null,
  status: null,
  rangeMode: null,
  range: null,
};

export default function HistoryFilters({ filters, onChange }) {
  const { rangeMode, range } = filters;

  const choiceOf = (name, table) => ({
    options: optionsOf(table),
    chosen: optionsOf(table).find(({ value }) => value === filters[name]),
    onChange: (option) => onChange({ [name]: option?.value ?? null }),
  });

  function chooseDates(option) {
    const mode = option?.value ?? null;
    const month =
      mode && rangeOf({ rangeMode: mode === 'custom' ? 'thisMonth' : mode }, dayAt(Date.now()));
    onChange({ rangeMode: mode, range: (mode === 'custom' && range) || month });
  }

  return (
    <Cluster>
      <FilterPill label="Category" all="All categories" {...choiceOf('category', CATEGORIES)} />
      <FilterPill label="Status" all="Any status" {...choiceOf('status', STATUSES)} />
      <FilterPill
        label="Date"
        all="Any date"
        {...choiceOf('rangeMode', RANGE_MODES)}
        text={rangeMode === 'custom' ? showRange(range) : undefined}
        details={{
          custom: <RangeFields range={range} onChange={(days) => onChange({ range: days })} />,
        }}
        onChange={chooseDates}
      />
    </Cluster>
  );
}
