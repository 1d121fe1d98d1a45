import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme';
import GlyphButton from './GlyphButton';
import Words from './Words';

export default function TitleBar({ title, onBack, backLabel = 'Back', backIcon = 'arrow-back' }) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <GlyphButton icon={backIcon} label={backLabel} onPress={onBack} />}
      </View>
      <Words
        look="title"
        level={1}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Words>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  side: { width: size.target },
  title: { flex: 1, textAlign: 'center' },
});
