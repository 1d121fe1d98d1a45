import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useWorkInProgress } from '../hooks/useFrame';
import { DISCARD_QUESTION, usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { inputsOf, schemaOf } from '../rules/forms';
import ActionButton from './ActionButton';
import FormField from './FormField';
import Sheet from './Sheet';

/**
 * Edits the `fields` of `record`, and closes after `onSave(values)` resolves. If the optional
 * `confirmSave(values)` resolves with false, nothing is saved. `intro` renders above the fields and
 * `children` below them. `extras(form)` maps a field name to the element under that field.
 */
export default function FormSheet({
  title,
  intro,
  fields,
  record,
  schema = schemaOf(fields),
  action = 'Save',
  autoFocus = true,
  confirmSave,
  onSave,
  onClose,
  extras,
  children,
}) {
  const form = useForm({ defaultValues: inputsOf(fields, record), resolver: zodResolver(schema) });
  const { isDirty } = form.formState;
  const { confirm } = usePrompts();
  const { run, busy } = useTask();
  useWorkInProgress(true);

  const save = form.handleSubmit(async (values) => {
    if (confirmSave && !(await confirmSave(values))) return;
    await onSave(values);
    onClose();
  });

  async function leave() {
    if (!busy && (!isDirty || (await confirm(DISCARD_QUESTION)))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={<ActionButton title={action} busy={busy} onPress={() => run(() => save())} />}
    >
      {intro}
      {fields.map((field, index) => (
        <FormField
          key={field.name}
          form={form}
          field={field}
          order={fields}
          autoFocus={autoFocus && index === 0}
          extras={extras?.(form)[field.name]}
        />
      ))}
      {children}
    </Sheet>
  );
}
