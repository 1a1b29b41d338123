import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { getIssueMessage } from '../../i18n/messages';

/**
 * A react-hook-form form that a zod `schema` validates as the user edits. An edit revalidates the
 * other fields too, since moving a start date can break or mend the end date. A field that is still
 * empty shows no error until Save is pressed.
 */
export function useEditorForm({ schema, ...formOptions }) {
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema, { error: getIssueMessage }),
    ...formOptions,
  });

  useEffect(() => {
    const validateOtherFields = ({ values, name: editedName }) => {
      const names = Object.keys(values).filter(
        name => name !== editedName && (values[name] !== '' || form.getFieldState(name).invalid),
      );
      form.trigger(names);
    };
    return form.subscribe({ formState: { values: true }, callback: validateOtherFields });
  }, [form]);

  return form;
}
