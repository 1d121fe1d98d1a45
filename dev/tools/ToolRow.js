import { StyleSheet, Text, View } from 'react-native';
import { space, textStyles } from '../../src/theme';

export default function ToolRow({ label, role = 'group', children }) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {label && <Text style={textStyles.note}>{label}</Text>}
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
