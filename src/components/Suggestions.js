import { useSelector } from 'react-redux';
import { selectPages } from '../store/selectors';
import Cluster from './Cluster';
import Pill from './Pill';

/** Renders the strings that `getSuggestions(pages)` returns as pills. */
export default function Suggestions({ getSuggestions, onPick }) {
  const texts = getSuggestions(useSelector(selectPages));
  if (!texts.length) return null;
  return (
    <Cluster>
      {texts.map((text) => (
        <Pill key={text} look="offer" title={text} onPress={() => onPick(text)} />
      ))}
    </Cluster>
  );
}
