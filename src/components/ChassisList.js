import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePrompts } from '../hooks/usePrompts';
import { chassisWarning, parseChassis, readChassisList } from '../rules/chassis';
import { codeField } from '../rules/fields';
import { hasMarks } from '../rules/handover';
import { palette, space } from '../theme';
import FieldNote from './FieldNote';
import FormSheet from './FormSheet';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import RowList from './RowList';
import Tappable from './Tappable';
import Words from './Words';

const correctionField = (others) =>
  codeField({
    name: 'number',
    label: 'Chassis number',
    required: true,
    read(raw) {
      const parsed = parseChassis(raw);
      const listed = others.map((row) => row.number);
      return parsed.error ? parsed : (readChassisList(parsed.value, listed).problems[0] ?? parsed);
    },
  });

/** The form's chassis numbers. Correcting one keeps its marks; removing one with marks asks. */
export default function ChassisList({ rows, trip, onChange }) {
  const { confirm } = usePrompts();
  const [correcting, setCorrecting] = useState(null);
  const without = (number) => rows.filter((row) => row.number !== number);

  async function remove({ number, was }) {
    const sure =
      !(trip && hasMarks(trip, was ?? number)) ||
      (await confirm({
        title: 'Remove this vehicle and its marks?',
        message: `${number} has damage marks. If the number is only mistyped, tap it to correct it, and the marks stay.`,
        action: 'Remove',
        danger: true,
      }));
    if (sure) onChange(without(number));
  }

  return (
    <>
      <RowList>
        {rows.map((row) => (
          <View key={row.number}>
            <View style={styles.row}>
              <Tappable
                label={`Correct ${row.number}`}
                style={styles.number}
                onPress={() => setCorrecting(row.number)}
              >
                <Words look="strong" style={styles.text}>
                  {row.number}
                </Words>
                <Glyph name="create-outline" size={16} />
              </Tappable>
              <GlyphButton
                icon="close"
                color={palette.muted}
                label={`Remove ${row.number}`}
                onPress={() => remove(row)}
              />
            </View>
            <FieldNote warning={chassisWarning(row.number)} />
          </View>
        ))}
      </RowList>
      {correcting && (
        <FormSheet
          title="Correct the number"
          fields={[correctionField(without(correcting))]}
          record={{ number: correcting }}
          action="Done"
          onSave={({ number }) =>
            onChange(rows.map((row) => (row.number === correcting ? { ...row, number } : row)))
          }
          onClose={() => setCorrecting(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -space.sm },
  number: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
