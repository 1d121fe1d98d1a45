import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, size, space } from '../../src/theme';
import DevPanel from './DevPanel';

export default function DevTools(panelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { top, right } = useSafeAreaInsets();

  return (
    <>
      <View role="complementary" aria-label="Development" style={[styles.corner, { top, right }]}>
        <Pressable
          role="button"
          aria-label="Dev tools"
          onPress={() => setIsOpen(true)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Ionicons name="flask-outline" size={18} color={palette.outline} aria-hidden />
        </Pressable>
      </View>
      {isOpen && <DevPanel {...panelProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', marginTop: space.xs },
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
