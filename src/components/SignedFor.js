import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { endsSignedAt } from '../rules/signedFacts';
import { cargoFacts, showCargo, showRoute } from '../rules/trips';
import { space } from '../theme';
import ConditionFindings from './ConditionFindings';
import FactList from './FactList';
import Panel from './Panel';
import Words from './Words';

/**
 * Renders the `facts` that a signature will store. The findings at `end` come first, because on a
 * small screen only the top of this panel is visible above the pad.
 */
export default function SignedFor({ facts, end }) {
  const endsLatestFirst = [...endsSignedAt(end)].reverse();
  const photoCount = { label: 'Photos', value: String(facts.attachments.length) };

  return (
    <Panel>
      <View style={styles.header}>
        <Words look="strong">{showRoute(facts)}</Words>
        <Words look="note">{showCargo(facts)}</Words>
      </View>
      {endsLatestFirst.map((signedEnd) => (
        <ConditionFindings key={signedEnd} trip={facts} end={signedEnd} />
      ))}
      <Divider />
      <FactList facts={[...cargoFacts(facts).slice(1), photoCount]} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
});
