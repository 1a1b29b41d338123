import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Confirms "Save and add another" inside the sheet, where a toast would cover the fields. */
export function AddedNotice({ name }) {
  const { t } = useTranslation();
  return (
    <Notice role="status" tone="success" icon={CircleCheck} message={t('event.added', { name })} />
  );
}
