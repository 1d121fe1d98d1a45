import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { suggest } from '../store/queries/suggestions';
import { selectPages } from '../store/selectors';
import Cluster from './Cluster';
import Pill from './Pill';

/** Values from earlier trips that match what is being typed. */
export default function Suggestions({ fieldName, typed, onPick }) {
  const pages = useSelector(selectPages);
  const texts = useMemo(() => suggest(pages, fieldName, typed), [pages, fieldName, typed]);
  if (!texts.length) return null;
  return (
    <Cluster>
      {texts.map((text) => (
        <Pill key={text} look="offer" title={text} onPress={() => onPick(text)} />
      ))}
    </Cluster>
  );
}
