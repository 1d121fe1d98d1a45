import { StyleSheet, View } from 'react-native';
import { conditionOf, summarizeCondition } from '../rules/condition';
import { ENDS, WHOLE_LOAD } from '../rules/handover';
import { space } from '../theme';
import MarkRow from './MarkRow';
import Words from './Words';

/** Read-only summary lines and damage marks of `trip` at `end`. */
export default function ConditionFindings({ trip, end }) {
  const { lines, warningLines } = summarizeCondition(trip, end);
  const markedEntries = conditionOf(trip).filter((entry) => entry[end].marks.length > 0);

  return (
    <View role="group" aria-label={ENDS[end].title} style={styles.section}>
      <Words look="note">{ENDS[end].title}</Words>
      {lines.map((line) => (
        <Words key={line} look="strong" tone={warningLines.includes(line) ? 'warning' : undefined}>
          {line}
        </Words>
      ))}
      {markedEntries.map((entry) => (
        <View key={entry.subject} style={styles.marks}>
          {entry.subject !== WHOLE_LOAD && <Words look="label">{entry.label}</Words>}
          {entry[end].marks.map((mark) => (
            <MarkRow key={mark.id} mark={mark} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  marks: { marginTop: space.sm },
});
