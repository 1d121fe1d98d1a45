import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme';
import Words from './Words';

export default function PlateTag({ children }) {
  return (
    <Words look="label" numberOfLines={1} style={styles.plate}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: palette.ink,
    borderRadius: radius.tag,
    fontWeight: '700',
    letterSpacing: 0.5,
  },
});
