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
 * Edits the `fields` of a `record`. It closes after `onSave(values)`, unless that resolves with
 * false. `intro` goes above the fields and `children` below them. `extras(form)` says what belongs
 * under each field, by name.
 */
export default function FormSheet({
  title,
  intro,
  fields,
  record,
  schema = schemaOf(fields),
  action = 'Save',
  autoFocus = true,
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
    if ((await onSave(values)) !== false) onClose();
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
