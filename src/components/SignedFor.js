import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { conditionOf, conditionSummary, marksShownAt } from '../rules/condition';
import { ENDS, WHOLE_LOAD } from '../rules/handover';
import { endsSignedAt } from '../rules/signedFacts';
import { cargoFacts, showCargo } from '../rules/trips';
import { space } from '../theme';
import FactList from './FactList';
import MarkRow from './MarkRow';
import Panel from './Panel';
import RouteMarks from './RouteMarks';
import Words from './Words';

/** The `facts` that a signature will keep: the short of it first, then every detail. */
export default function SignedFor({ facts, end }) {
  const marked = conditionOf(facts).filter((entry) => marksShownAt(entry, end).length > 0);
  const condition = endsSignedAt(end).map((at) => {
    const summary = conditionSummary(facts, at);
    const tone = summary.marked && at === end ? 'warning' : undefined;
    return { label: ENDS[at].title, value: summary.lines.join('\n'), tone };
  });
  const photos = { label: 'Photos', value: String(facts.attachments.length) };

  return (
    <Panel>
      <RouteMarks trip={facts} />
      <FactList facts={[{ label: 'Cargo', value: showCargo(facts) }, ...condition.reverse()]} />
      {marked.map((entry) => (
        <View key={entry.subject} style={styles.marks}>
          {entry.subject !== WHOLE_LOAD && <Words look="label">{entry.label}</Words>}
          {marksShownAt(entry, end).map((mark) => (
            <MarkRow
              key={mark.id}
              mark={mark}
              detail={entry[end].marks.includes(mark) ? undefined : 'Marked at loading'}
            />
          ))}
        </View>
      ))}
      <Divider />
      <FactList facts={[...cargoFacts(facts).slice(1), photos]} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  marks: { gap: space.xs },
});
