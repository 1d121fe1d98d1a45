import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { counted } from '../rules/text';
import { palette, radius } from '../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

/** Five of these share the narrowest phone, so their text keeps its size, as in the system's bars. */
export default function TabButton({ title, icon, color, fill, count = 0, ...props }) {
  return (
    <Tappable
      label={count ? `${title}, ${counted(count, 'trip')}` : title}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      style={[styles.tab, { backgroundColor: fill }]}
      {...props}
    >
      <View>
        <Glyph name={icon} color={color} size={24} />
        {count > 0 && (
          <Badge size={20} allowFontScaling={false} style={styles.count}>
            {count}
          </Badge>
        )}
      </View>
      <Words
        look="small"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.title, { color }]}
      >
        {title}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  title: { fontWeight: '500' },
  count: {
    position: 'absolute',
    top: -5,
    left: 16,
    fontSize: 12,
    fontWeight: '700',
    color: palette.onFill,
    backgroundColor: palette.orange,
  },
});
