import { StyleSheet } from 'react-native';
import { space } from '../theme';
import FactList from './FactList';
import Panel from './Panel';
import RowList from './RowList';
import Words from './Words';

/** A card of rows, with optional `facts` above them and a `note` under them. */
export default function MenuPanel({ title, facts, note, children }) {
  return (
    <Panel title={title} flush>
      {facts && <FactList facts={facts} />}
      <RowList>{children}</RowList>
      {note && (
        <Words look="note" style={styles.note}>
          {note}
        </Words>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: space.md },
});
