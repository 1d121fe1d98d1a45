import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../rules/categories';
import { palette, space } from '../theme';
import GlyphButton from './GlyphButton';
import PlateTag from './PlateTag';
import Words from './Words';

export default function PlateRow({
  plate: { plate, category, isDefault },
  onEdit,
  onStar,
  onDelete,
}) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <PlateTag>{plate}</PlateTag>
        <Words look="note">
          {CATEGORIES[category].label}
          {isDefault && ' · Default'}
        </Words>
      </View>
      <View style={styles.actions}>
        <GlyphButton
          role="switch"
          aria-checked={isDefault}
          label={`${plate} is the default`}
          icon={isDefault ? 'star' : 'star-outline'}
          color={isDefault ? palette.green : palette.muted}
          onPress={onStar}
        />
        <GlyphButton
          label={`Edit ${plate}`}
          icon="create-outline"
          color={palette.muted}
          onPress={onEdit}
        />
        <GlyphButton
          label={`Delete ${plate}`}
          icon="trash-outline"
          color={palette.red}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: space.md },
  text: { flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -space.md },
});
