import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { TravelLegCard } from '../../components/TravelLegCard';

/** The legs that are attached to a saved block. */
export function BlockTravel({ blockId, legs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FieldFrame label={t('block.travel')}>
      {legs.map(leg => (
        <TravelLegCard key={leg.id} leg={leg} />
      ))}
      <Button
        isCompact
        variant="secondary"
        icon={Plus}
        label={t('travel.newTitle')}
        onPress={() => navigation.navigate('TravelLegEditor', { blockId })}
      />
    </FieldFrame>
  );
}
