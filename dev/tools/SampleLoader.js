import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectPlates, selectTripCount } from '../../src/store/selectors';
import { palette, textStyles } from '../../src/theme';
import { loadSample } from '../sample/loadSample';
import { afterLaunch } from './afterLaunch';
import ToolButton from './ToolButton';
import ToolRow from './ToolRow';

const COUNTS = [50, 500, 5000, 50000];

const labelOf = (count) => `${count.toLocaleString('en')} trips`;
const selectIsEmpty = (state) => selectTripCount(state) + selectPlates(state).length === 0;

export default function SampleLoader({ files, onLoaded }) {
  const dispatch = useDispatch();
  const isEmpty = useSelector(selectIsEmpty);
  const [{ unconfirmed, loading, error }, setStep] = useState({});

  async function load(count) {
    setStep({ loading: count });
    try {
      await dispatch(afterLaunch(loadSample(count, files)));
      onLoaded();
    } catch (failure) {
      setStep({ error: failure.message });
    }
  }

  if (unconfirmed) {
    return (
      <ToolRow label={`Delete this logbook and load ${labelOf(unconfirmed)}?`}>
        <ToolButton label="Cancel" onPress={() => setStep({})} />
        <ToolButton label="Replace logbook" onPress={() => load(unconfirmed)} />
      </ToolRow>
    );
  }

  return (
    <ToolRow label={loading ? `Loading ${labelOf(loading)}…` : 'Sample logbook'}>
      {COUNTS.map((count) => (
        <ToolButton
          key={count}
          label={labelOf(count)}
          disabled={Boolean(loading)}
          onPress={() => (isEmpty ? load(count) : setStep({ unconfirmed: count }))}
        />
      ))}
      {error && (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      )}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  error: { ...textStyles.note, width: '100%', color: palette.red },
});
