import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { palette, radius, space, textStyles } from '../../src/theme';

/** Needs none of the app's providers, so it also shows above the lock and recovery screens. */
export default function ToolDialog({ title, footer, children }) {
  const card = useRef(null);
  useEffect(() => {
    card.current.focus();
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View ref={card} role="dialog" aria-label={title} tabIndex={-1} style={styles.card}>
        <Text role="heading" aria-level={2} style={textStyles.title}>
          {title}
        </Text>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palette.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '88%',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    outlineWidth: 0,
    backgroundColor: palette.card,
  },
  content: { gap: space.md },
});
