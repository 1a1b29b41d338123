import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useEditorForm } from '../../components/form/useEditorForm';
import { ItemFields } from '../../components/item/ItemFields';
import { Notice } from '../../components/Notice';
import { ModalSheet } from '../../components/Sheet';
import { createItemOnDate } from '../../domain/forms/itemDefaults.js';
import { createItemFormSchema, getItemFields, getItemValues } from '../../domain/forms/itemForm.js';
import { guessSessionKind } from '../../domain/timetable/sessionKind.js';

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
  const { errors, isDirty } = useFormState({ control: form.control });
  const [isDiscardAsked, setIsDiscardAsked] = useState(false);

  // The question is in the footer, because iOS cannot present a second modal beside this one.
  const footer = isDiscardAsked ? (
    <>
      <Notice role="alert" tone="warning" title={t('common.discard.title')} />
      <Button variant="danger" label={t('common.discard.confirm')} onPress={onClose} />
      <Button
        variant="secondary"
        label={t('common.discard.cancel')}
        onPress={() => setIsDiscardAsked(false)}
      />
    </>
  ) : (
    <Button
      label={t(row ? 'timetable.review.applyCorrection' : 'timetable.review.addToPreview')}
      isDisabled={Object.keys(errors).length > 0}
      onPress={form.handleSubmit(values => onDone(getItemFields('session', values, timeZone)))}
    />
  );

  return (
    <FormProvider {...form}>
      <ModalSheet
        eyebrow={line?.text.trim() ?? t('timetable.review.title')}
        title={t(row ? 'timetable.review.correctTitle' : 'timetable.review.addTitle')}
        footer={footer}
        onClose={isDirty ? () => setIsDiscardAsked(true) : onClose}
      >
        <ItemFields entity="session" eventDetail={eventDetail} timeZone={timeZone} isNew={!row} />
      </ModalSheet>
    </FormProvider>
  );
}
