import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useEditorForm } from '../../components/form/useEditorForm';
import { ModalSheet } from '../../components/Sheet';
import { createItemOnDate } from '../../domain/forms/itemDefaults.js';
import { createItemFormSchema, getItemFields, getItemValues } from '../../domain/forms/itemForm.js';
import { guessSessionKind } from '../../domain/timetable/sessionKind.js';
import { ItemFields } from '../ItemEditor/ItemFields';

/** A listed line becomes a session after the last one of its day, with what could be read. */
function createLineSession({ title, date, reason }, rows, event) {
  const sessions = rows.map(row => row.fields);
  return {
    ...createItemOnDate('session', sessions, {
      date: date ?? event.startDate,
      timeZone: event.venueTz,
    }),
    title,
    kind: guessSessionKind(title),
    isTimeConfirmed: reason !== 'timeNotSet',
  };
}

/** Corrects a `row` of the preview, or turns a listed `line` into one. It saves nothing itself. */
export function RowEditor({ eventDetail, rows, row, line, onDone, onClose }) {
  const { t } = useTranslation();
  const timeZone = eventDetail.event.venueTz;
  const session = row?.fields ?? createLineSession(line, rows, eventDetail.event);
  const form = useEditorForm({
    schema: createItemFormSchema('session', timeZone),
    defaultValues: getItemValues('session', session, timeZone),
  });
  const { errors } = useFormState({ control: form.control });

  return (
    <FormProvider {...form}>
      <ModalSheet
        eyebrow={line?.text.trim() ?? t('timetable.review.title')}
        title={t(row ? 'timetable.review.correctTitle' : 'timetable.review.addTitle')}
        onClose={onClose}
        footer={
          <Button
            label={t(row ? 'timetable.review.applyCorrection' : 'timetable.review.addToPreview')}
            isDisabled={Object.keys(errors).length > 0}
            onPress={form.handleSubmit(values =>
              onDone(getItemFields('session', values, timeZone)),
            )}
          />
        }
      >
        <ItemFields entity="session" eventDetail={eventDetail} timeZone={timeZone} isNew={!row} />
      </ModalSheet>
    </FormProvider>
  );
}
