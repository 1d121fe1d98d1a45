import { StyleSheet, View } from 'react-native';
import { cardStyle, space } from '../theme';
import Words from './Words';

/** A card. One that is `flush` ends in rows, which bring their own padding. */
export default function Panel({ title, flush = false, children, ...props }) {
  return (
    <View
      style={[styles.panel, flush && styles.flush, flush && !title && styles.untitled]}
      {...props}
    >
      {title && (
        <Words look="title" level={2}>
          {title}
        </Words>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { ...cardStyle, gap: space.lg },
  flush: { gap: space.sm, paddingBottom: space.xs },
  untitled: { paddingTop: space.xs },
});
