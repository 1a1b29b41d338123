import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeZonePicker } from '../../components/form/TimeZonePicker';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/showErrorToast';
import { useImmediateSave } from '../../components/useImmediateSave';
import { getZoneCity } from '../../domain/time.js';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

export function TimeSettings({ user }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const saveImmediately = useImmediateSave();
  const { preferences, setPreference } = usePreferences();
  const [isPickingZone, setIsPickingZone] = useState(false);

  const handleZoneSelect = homeTz => {
    setIsPickingZone(false);
    const change = { entity: 'user', operation: 'update', entityId: user.id, fields: { homeTz } };
    saveImmediately([change]);
  };

  return (
    <>
      <ListGroup label={t('settings.time.heading')}>
        <ListRow
          icon={Globe}
          title={t('settings.time.homeZone')}
          value={getZoneCity(user.homeTz)}
          onPress={() => setIsPickingZone(true)}
        />
        <SwitchRow
          icon={Clock}
          title={t('settings.time.showHomeTime')}
          value={preferences.isHomeTimeShown}
          onChange={value => setPreference('isHomeTimeShown', value).catch(showErrorToast)}
        />
      </ListGroup>
      {isPickingZone && (
        <TimeZonePicker
          title={t('settings.time.homeZone')}
          value={user.homeTz}
          instant={clock.getNow()}
          onSelect={handleZoneSelect}
          onClose={() => setIsPickingZone(false)}
        />
      )}
    </>
  );
}
