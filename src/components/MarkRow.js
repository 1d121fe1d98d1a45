import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { showMark } from '../rules/condition';
import { space } from '../theme';
import Glyph from './Glyph';
import MarkBadge from './MarkBadge';
import Tappable from './Tappable';
import Words from './Words';

const BADGE = 36;

/** A mark in words. With `onPress` it opens; without, it is only there to be read. */
export default function MarkRow({ mark, detail, onPress }) {
  const title = mark.isNew ? `New: ${showMark(mark)}` : showMark(mark);
  const Row = onPress ? Tappable : View;
  return (
    <Row style={styles.row} {...(onPress && { onPress, label: `Mark ${mark.number}, ${title}` })}>
      <Svg width={BADGE} height={BADGE} aria-hidden>
        <MarkBadge mark={{ ...mark, x: BADGE / 2, y: BADGE / 2 }} />
      </Svg>
      <View style={styles.text}>
        <Words look="strong" tone={mark.isNew ? 'warning' : undefined}>
          {title}
        </Words>
        {mark.note && <Words>{mark.note}</Words>}
        {detail && <Words look="note">{detail}</Words>}
      </View>
      {onPress && <Glyph name="chevron-forward" size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
