import { StyleSheet, View } from 'react-native';
import { filesIn, GROUPS } from '../rules/attachments';
import { counted } from '../rules/text';
import { columnStyle, palette, space } from '../theme';
import Tappable from './Tappable';
import Words from './Words';

export default function GroupTabs({ trip, value, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(GROUPS).map(([kind, { label }]) => {
        const count = filesIn(trip, kind).length;
        const tone = kind === value ? 'good' : 'plain';
        return (
          <Tappable
            key={kind}
            role="tab"
            aria-selected={kind === value}
            label={`${label}, ${counted(count, 'file')}`}
            style={[styles.tab, kind === value && styles.chosen]}
            onPress={() => onChange(kind)}
          >
            <Words look="label" tone={tone}>
              {label}
            </Words>
            <Words look="note" tone={tone}>
              {count}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...columnStyle, flexDirection: 'row', flexWrap: 'wrap', marginBottom: space.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  chosen: { paddingBottom: 2, borderBottomWidth: 3, borderBottomColor: palette.green },
});
