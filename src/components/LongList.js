import { FlatList, StyleSheet } from 'react-native';
import { columnStyle, space } from '../theme';

/** A virtualised list in the page's column. */
export default function LongList(props) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      // A tap or a keystroke waits for the batch that is being rendered.
      maxToRenderPerBatch={2}
      windowSize={7}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...columnStyle, paddingTop: space.xs, paddingBottom: space.xs },
  header: { gap: space.md, marginBottom: space.md },
});
