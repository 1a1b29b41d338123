import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountdownLabel } from '../../components/CountdownLabel';
import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getVenueAndDates } from '../../i18n/rowTitles';
import { spacing } from '../../theme';
import { NextItemCard } from './NextItemCard';

export const WeekendHero = memo(function Hero({ view, items, countdown, paddingTop }) {
  const navigation = useNavigation();
  const { event, team } = view;
  const isCancelled = countdown.state === 'cancelled';

  return (
    <HeroPanel isAttachedToTop teamColour={team?.colour} style={[styles.hero, { paddingTop }]}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" style={[styles.text, isCancelled && styles.struck]}>
          {event.name}
        </Text>
        <CountdownLabel countdown={countdown} />
      </View>
      <Touchable
        hitSlop={spacing.sm}
        onPress={() => navigation.navigate('VenueDetails', { eventId: event.id })}
        style={[styles.row, styles.venue]}
      >
        <Icon source={MapPin} color="textMuted" size={14} />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {getVenueAndDates(event)}
        </Text>
      </Touchable>
      {!isCancelled && <NextItemCard event={event} items={items} />}
    </HeroPanel>
  );
});

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  venue: { minHeight: 28 },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
