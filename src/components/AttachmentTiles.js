import { StyleSheet, View } from 'react-native';
import { filesIn, GROUPS } from '../rules/attachments';
import { counted } from '../rules/text';
import { palette, radius, size, space } from '../theme';
import FileSymbol from './FileSymbol';
import Tappable from './Tappable';
import Thumbnail from './Thumbnail';
import Words from './Words';

/** A tile for each group, with its count and its latest file. */
export default function AttachmentTiles({ trip, onOpen }) {
  return (
    <View style={styles.tiles}>
      {Object.entries(GROUPS).map(([kind, { label, icon }]) => {
        const files = filesIn(trip, kind);
        const count = counted(files.length, 'file');
        return (
          <Tappable
            key={kind}
            label={`${label}, ${count}`}
            style={styles.tile}
            onPress={() => onOpen(kind)}
          >
            {files.length ? (
              <Thumbnail file={files.at(-1)} side={size.target} />
            ) : (
              <FileSymbol icon={icon} style={styles.symbol} />
            )}
            <View style={styles.text}>
              <Words look="label" maxFontSizeMultiplier={1.5}>
                {label}
              </Words>
              <Words look="note">{count}</Words>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    minWidth: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.control,
  },
  symbol: { width: size.target, height: size.target, borderRadius: radius.control },
  text: { flexShrink: 1, minWidth: 72 },
});
