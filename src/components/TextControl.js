import { useRef, useState } from 'react';
import { suggest } from '../store/queries/suggestions';
import Field from './Field';
import Suggestions from './Suggestions';
import TextBox from './TextBox';
import Words from './Words';

export default function TextControl({
  ref,
  field,
  value,
  error,
  onChange,
  onNext,
  autoFocus,
  extras,
  getSuggestions = field.suggested && ((pages, query) => suggest(pages, field.name, query)),
}) {
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  // Suggestions outlast the focus, which a browser takes away before the tap on one lands.
  const [typed, setTyped] = useState(null);
  const parsed = field.warn && field.parse(value).value;

  return (
    <Field
      ref={ref}
      label={field.label}
      optional={!field.required}
      error={error}
      warning={parsed && field.warn(parsed)}
      focused={focused}
      onFocus={() => input.current.focus()}
      extras={
        <>
          {typed === value && getSuggestions && (
            <Suggestions
              getSuggestions={(pages) => getSuggestions(pages, value)}
              onPick={onChange}
            />
          )}
          {extras}
        </>
      }
    >
      <TextBox
        ref={input}
        aria-label={field.label}
        accessibilityHint={error}
        keyboard={field.keyboard}
        multiline={field.multiline}
        autoFocus={autoFocus}
        value={value}
        invalid={Boolean(error)}
        after={field.unit && <Words tone="plain">{field.unit}</Words>}
        onChangeText={(text) => {
          setTyped(text);
          onChange(text);
        }}
        onFocusChange={setFocused}
        onNext={onNext}
      />
    </Field>
  );
}
