import { StyleSheet, View } from 'react-native';
import { columnStyle, palette, space } from '../theme';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import TextBox from './TextBox';

export default function SearchBox({ value, onChange }) {
  return (
    <View style={styles.place}>
      <TextBox
        aria-label="Search trips"
        placeholder="Search trips"
        keyboard="search"
        value={value}
        onChangeText={onChange}
        before={<Glyph name="search" />}
        after={
          value !== '' && (
            <GlyphButton
              icon="close-circle"
              color={palette.muted}
              label="Clear search"
              onPress={() => onChange('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...columnStyle, paddingBottom: space.sm },
});
