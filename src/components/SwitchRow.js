import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { palette } from '../theme';
import MenuRow from './MenuRow';

/** The whole row is the control, since a switch alone is too small a target. */
export default function SwitchRow({ on, onChange, disabled, ...props }) {
  return (
    <MenuRow
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      trailing={
        <View aria-hidden inert style={styles.picture}>
          <Switch value={on} disabled={disabled} color={palette.green} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
