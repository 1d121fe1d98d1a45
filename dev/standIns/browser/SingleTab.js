import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, space, textStyles } from '../../../src/theme';

// After a reload the old page holds the lock for a moment, which is not worth a notice.
const NOTICE_AFTER_MS = 700;

/** Only one tab can open the database, so the others wait here until it closes. */
export default function SingleTab({ children }) {
  const [hasTurn, setHasTurn] = useState(false);
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), NOTICE_AFTER_MS);
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    navigator.locks.request('haulnote.database', () => {
      clearTimeout(timer);
      setHasTurn(true);
      return released;
    });
    return () => {
      clearTimeout(timer);
      release();
    };
  }, []);

  if (hasTurn) return children;
  if (!hasWaited) return null;
  return (
    <View role="main" style={styles.page}>
      <Text role="heading" aria-level={1} style={styles.title}>
        Haulnote is open in another tab
      </Text>
      <Text style={styles.text}>Close that tab, and the logbook opens here.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: palette.page,
  },
  title: { ...textStyles.title, textAlign: 'center' },
  text: { ...textStyles.body, textAlign: 'center' },
});
