import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { chassisWarning, parseChassis, readChassisList } from '../rules/chassis';
import { space } from '../theme';
import ActionButton from './ActionButton';
import ChassisList from './ChassisList';
import Field from './Field';
import FieldNote from './FieldNote';
import TextBox from './TextBox';

/** Takes one chassis number or a pasted list. What needs correcting stays in the box. */
export default function ChassisControl({
  ref,
  field,
  value,
  error,
  onChange,
  onNext,
  trip,
  onCountChange,
}) {
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const { rows, pending, refusal, skipped = [] } = value;
  const listed = rows.map((row) => row.number);

  function setRows(next, left = value) {
    onChange({ ...left, rows: next });
    onCountChange(rows.length, next.length);
  }

  function add(text) {
    const { added, problems, skipped: words } = readChassisList(text, listed);
    setRows([...rows, ...added.map((number) => ({ number, was: null }))], {
      pending: problems.map((problem) => problem.text).join('\n'),
      refusal: [...new Set(problems.map((problem) => problem.error))].join('\n'),
      skipped: [...new Set([...skipped, ...words])],
    });
  }

  function type(text) {
    // A paste over a selection can also shorten the text.
    const isPaste = Math.abs(text.length - pending.length) > 1;
    if (isPaste && readChassisList(text, listed).added.length) return add(text);
    return onChange({ ...value, pending: text, refusal: undefined });
  }

  return (
    <>
      <Field
        ref={ref}
        label={field.label}
        error={refusal || error}
        warning={chassisWarning(parseChassis(pending).value ?? '')}
        focused={focused}
        onFocus={() => input.current.focus()}
        extras={
          skipped.length > 0 && (
            <FieldNote warning={`Left out, as not chassis numbers: ${skipped.join(', ')}`} />
          )
        }
      >
        <TextBox
          ref={input}
          aria-label={field.label}
          placeholder="Type one, or paste a list"
          keyboard="code"
          // A single-line input would strip the line breaks from a pasted list.
          multiline
          rows={Math.min(4, pending.split('\n').length)}
          value={pending}
          invalid={Boolean(refusal || error)}
          returnKeyType="next"
          submitBehavior="submit"
          blurOnSubmit
          onChangeText={type}
          onFocusChange={setFocused}
          onSubmitEditing={() => (pending ? add(pending) : onNext())}
          after={
            <ActionButton
              title="Add"
              label="Add to the list"
              look="quiet"
              style={styles.add}
              onPress={() => (pending ? add(pending) : input.current.focus())}
            />
          }
        />
      </Field>
      {rows.length > 0 && <ChassisList rows={rows} trip={trip} onChange={setRows} />}
    </>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: -space.sm },
});
