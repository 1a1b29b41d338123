import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { Button } from '../Button';
import { useConfirm } from '../Confirmation';
import { Sheet } from '../Sheet';
import { EditorFooter } from './EditorFooter';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useSubmitError } from './useSubmitError';

/**
 * The shell of every editor, as the root of a sheet route. `children` are fields bound to `form`.
 * Save is disabled while a field shows an error; a failed save is explained and keeps the input.
 *
 * @param {object} props
 * @param {(values: object) => Promise<boolean | void>} props.onSave Receives the schema's output.
 *   The sheet then closes, unless `onSave` navigated or returned false.
 * @param {{ label: string, onSave: Function }} [props.secondarySave] A second button with the same
 *   contract, such as "Save and add another", which resets the form and returns false.
 * @param {{ label: string, title: string, message: string, confirmLabel?: string,
 *   onDelete: Function }} [props.deletion]
 * @param {Record<string, string>} [props.fieldByErrorCode] See `useSubmitError`.
 */
export function EditorSheet({
  form,
  saveLabel,
  onSave,
  secondarySave,
  deletion,
  fieldByErrorCode,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { haptics } = useServices();
  const { isDirty } = useFormState({ control: form.control });
  const runSingleFlight = useSingleFlight();
  const runWithoutPrompt = useDiscardPrompt(isDirty);
  const { errorNotice, catchSubmitError } = useSubmitError(form, fieldByErrorCode);

  const commitEdit = writeChanges =>
    runWithoutPrompt(() =>
      catchSubmitError(async () => {
        const shouldClose = (await writeChanges()) !== false;
        haptics.notifySuccess();
        if (shouldClose && navigation.isFocused()) {
          navigation.goBack();
        }
      }),
    );

  const createSubmitHandler = saveValues => () =>
    runSingleFlight(form.handleSubmit(values => commitEdit(() => saveValues(values))));

  const handleDelete = async () => {
    const { title, message, confirmLabel = t('common.delete'), onDelete } = deletion;
    if (await confirm({ title, message, confirmLabel, isDestructive: true })) {
      await runSingleFlight(() => commitEdit(onDelete));
    }
  };

  const footer = (
    <>
      {errorNotice}
      <EditorFooter
        saveLabel={saveLabel}
        onSave={createSubmitHandler(onSave)}
        secondaryButton={
          secondarySave && {
            label: secondarySave.label,
            onPress: createSubmitHandler(secondarySave.onSave),
          }
        }
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet footer={footer} onClose={() => navigation.goBack()} {...sheetProps}>
        {children}
        {deletion && (
          <Button variant="dangerLink" icon={Trash} label={deletion.label} onPress={handleDelete} />
        )}
      </Sheet>
    </FormProvider>
  );
}
