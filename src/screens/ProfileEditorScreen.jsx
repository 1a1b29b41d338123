import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { userFieldsSchema } from '../api/generated/schemas.js';
import { EditorSheet } from '../components/form/EditorSheet';
import { TextField } from '../components/form/TextField';
import { useEditorForm } from '../components/form/useEditorForm';
import { pickChangedFields } from '../domain/rowChanges.js';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSaveChanges } from '../hooks/useSaveChanges';

const profileFormSchema = userFieldsSchema.pick({ displayName: true });

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const user = useCurrentUser();
  const [initialValues] = useState({ displayName: user.displayName });
  const form = useEditorForm({ schema: profileFormSchema, defaultValues: initialValues });

  const handleSave = values => {
    const fields = pickChangedFields(values, initialValues);
    return saveChanges([{ entity: 'user', operation: 'update', entityId: user.id, fields }]);
  };

  return (
    <EditorSheet
      form={form}
      eyebrow={user.email}
      title={t('settings.profile.title')}
      onSave={handleSave}
    >
      <TextField
        name="displayName"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </EditorSheet>
  );
}
