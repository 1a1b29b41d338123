import History from 'lucide-react-native/icons/history';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVenueValues } from '../../domain/forms/eventForm.js';
import { getZoneCity } from '../../domain/time.js';
import { suggestVenues } from '../../domain/venues.js';
import { useEvents } from '../../hooks/useEvents';
import { useProfile } from '../../hooks/useProfile';
import { Chip, ChipRow } from '../Chip';
import { setFormValues } from '../form/setFormValues';
import { TextField } from '../form/TextField';
import { TimeZoneField } from '../form/TimeZoneField';
import { PinField } from './PinField';

/** The venue's name, zone, address and pin. `children` follow the zone. */
export function VenueFields({ children }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const events = useEvents().data ?? [];
  const homeTz = useProfile().data?.homeTz;
  const [venueName, venueTz, startDate] = useWatch({ name: ['venueName', 'venueTz', 'startDate'] });
  const venues = suggestVenues(events, venueName).filter(
    venue => venue.venueName !== venueName || venue.venueTz !== venueTz,
  );
  const knownZones = [...new Set([homeTz, ...suggestVenues(events, '').map(row => row.venueTz)])];

  return (
    <>
      <View>
        <TextField
          name="venueName"
          label={t('event.venue.name')}
          placeholder={t('event.venue.namePlaceholder')}
          autoCapitalize="words"
        />
        {venues.length > 0 && (
          <ChipRow>
            {venues.map(venue => (
              <Chip
                key={venue.id}
                icon={History}
                label={venue.venueName}
                onPress={() => setFormValues(form, getVenueValues(venue))}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <View>
        <TimeZoneField name="venueTz" label={t('event.venue.timeZone')} date={startDate} />
        {venueTz === '' && (
          <ChipRow>
            {knownZones.filter(Boolean).map(timeZone => (
              <Chip
                key={timeZone}
                label={t('event.venue.zoneShortcut', { city: getZoneCity(timeZone) })}
                onPress={() => setFormValues(form, { venueTz: timeZone })}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {children}
      <TextField
        isOptional
        name="venueAddress"
        label={t('event.address')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PinField />
    </>
  );
}
