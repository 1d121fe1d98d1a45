import { useController } from 'react-hook-form';
import ChoiceControl from './ChoiceControl';
import MomentField from './MomentField';
import TextControl from './TextControl';
import ToggleControl from './ToggleControl';

const CONTROLS = {
  text: TextControl,
  choice: ChoiceControl,
  toggle: ToggleControl,
  moment: MomentField,
};
const TYPED = ['text', 'chassis'];

/** Where a field's value is in its form. */
export const pathOf = (field) => field.path ?? field.name;

/** One described field, bound to a form. "Next" leads to the following text field in `order`. */
export default function FormField({
  form,
  field,
  order = [],
  Control = CONTROLS[field.input],
  ...props
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: pathOf(field) });
  const next = order.slice(order.indexOf(field) + 1).find(({ input }) => TYPED.includes(input));
  return (
    <Control
      ref={ref}
      field={field}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      onNext={next && (() => form.setFocus(pathOf(next)))}
      {...props}
    />
  );
}
