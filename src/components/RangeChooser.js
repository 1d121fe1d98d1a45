import { useDispatch, useSelector } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { messageOf } from '../hooks/useTask';
import { optionsOf } from '../rules/fields';
import { RANGE_MODES } from '../rules/periods';
import { selectSettings } from '../store/selectors';
import { chooseRange } from '../store/settingsActions';
import PillRow from './PillRow';
import RangeFields from './RangeFields';

/** The dashboard's range. Custom starts from the last custom range, or else from the one on view. */
export default function RangeChooser({ range }) {
  const dispatch = useDispatch();
  const { notify } = usePrompts();
  const { rangeMode, rangeFrom, rangeTo } = useSelector(selectSettings);
  const lastCustom = rangeFrom ? { from: rangeFrom, to: rangeTo } : range;

  // Not a task, which would drop a choice made while the one before is being saved.
  const choose = (mode, days = lastCustom) =>
    dispatch(chooseRange(mode, days)).catch((error) =>
      notify({ message: messageOf(error), failed: true }),
    );

  return (
    <>
      <PillRow label="Range" options={optionsOf(RANGE_MODES)} value={rangeMode} onChange={choose} />
      {rangeMode === 'custom' && (
        <RangeFields range={range} onChange={(days) => choose('custom', days)} />
      )}
    </>
  );
}
