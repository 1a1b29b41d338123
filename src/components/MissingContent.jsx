import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { BackHeader } from './ScreenHeader';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Replaces a screen whose subject was deleted or became hidden. The default wording is an event's. */
export function MissingScreen({ icon = CalendarX, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        icon={icon}
        title={title ?? t('common.missing.eventTitle')}
        message={message ?? t('common.missing.eventMessage')}
      >
        <Button label={t('common.missing.action')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces a sheet whose row was deleted or became hidden. */
export function MissingSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const handleClose = () => navigation.goBack();
  return (
    <Sheet
      title={t('common.missing.title')}
      onClose={handleClose}
      footer={<Button label={t('common.missing.action')} onPress={handleClose} />}
    >
      <Text color="textMuted">{t('common.missing.message')}</Text>
    </Sheet>
  );
}
