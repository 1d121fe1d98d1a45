import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { space } from '../theme';
import Words from './Words';

/** `percent` is null while the size of the work is unknown. */
export default function ProgressNote({ label, percent }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? 0}
      style={styles.note}
    >
      <Words look="note">{percent ? `${label}… ${percent}%` : `${label}…`}</Words>
      <View aria-hidden style={styles.track}>
        <ProgressBar
          indeterminate={!percent}
          progress={(percent ?? 0) / 100}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs, paddingVertical: space.xs },
  track: { height: 6, borderRadius: 3 },
});
