import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { inputStyle, space } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

/** A box that reads `valueText` and opens the date picker. */
export default function MomentBox(props) {
  const { MomentPicker } = useServices();
  return (
    <MomentPicker {...props}>
      <View style={styles.face}>
        <Words style={styles.text}>{props.valueText}</Words>
        <Glyph name="calendar-outline" />
      </View>
    </MomentPicker>
  );
}

const styles = StyleSheet.create({
  face: { ...inputStyle, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexShrink: 1 },
});
