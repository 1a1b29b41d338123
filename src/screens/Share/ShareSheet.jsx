import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';

/** A sheet whose button runs `onShare`, which hands something to the phone's share menu. */
export function ShareSheet({ shareLabel, isEmpty, onShare, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useAction(onShare);

  const footer = (
    <>
      {share.error && <Notice role="alert" tone="danger" message={t('timetable.share.failed')} />}
      <Button
        icon={Share}
        label={shareLabel}
        isDisabled={isEmpty}
        isLoading={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
  return <Sheet footer={footer} onClose={() => navigation.goBack()} {...sheetProps} />;
}
