import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, size, space } from '../theme';
import GlyphButton from './GlyphButton';
import Overlay from './Overlay';
import Rise from './Rise';
import ScrollArea from './ScrollArea';
import Words from './Words';

/** Rises from the bottom for as long as it is rendered. */
export default function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <View style={[styles.room, { paddingTop: insets.top + size.control }]}>
        <Rise style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <Words look="title" level={1} maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Words>
            <GlyphButton icon="close" label="Dismiss" onPress={onClose} />
          </View>
          <ScrollArea tabIndex={0}>{children}</ScrollArea>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Rise>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
