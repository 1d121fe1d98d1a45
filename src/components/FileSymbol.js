import { StyleSheet, View } from 'react-native';
import { palette } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

/** Stands where there is no picture to show. */
export default function FileSymbol({ icon, text, style }) {
  return (
    <View style={[styles.box, style]}>
      <Glyph name={icon} size={24} />
      {text && (
        <Words look="small" numberOfLines={1} maxFontSizeMultiplier={1}>
          {text}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.wash },
});
