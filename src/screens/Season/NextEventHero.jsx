import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownLabel } from '../../components/CountdownLabel';
import { HeroPanel } from '../../components/HeroPanel';
import { TeamLabel } from '../../components/TeamDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePrefetchEvent } from '../../hooks/usePrefetchEvent';
import { getVenueAndDates } from '../../i18n/rowTitles';
import { spacing, useIsLargeText } from '../../theme';
import { NextStepLine } from './NextStepLine';

// A longer name is set smaller, so that its words fit beside the day count at 320 points.
const MAX_HEADING_LENGTH = 28;

export const NextEventHero = memo(function Hero({ event, countdown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prefetchEvent = usePrefetchEvent();
  const isLargeText = useIsLargeText();
  const isUpcoming = countdown.state === 'upcoming';
  const label = t(countdown.state === 'live' ? 'season.hero.live' : 'season.hero.next', {
    team: event.team?.name ?? t('common.personal'),
  });

  return (
    <Touchable
      onPressIn={() => prefetchEvent(event.id)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <HeroPanel teamColour={event.team?.colour}>
        <View style={styles.labelRow}>
          <TeamLabel colour={event.team?.colour} label={label} />
          {!isUpcoming && <CountdownLabel countdown={countdown} />}
        </View>
        <View style={!isLargeText && styles.summary}>
          <View style={[styles.titles, !isLargeText && styles.flexible]}>
            <Text
              variant={event.name.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
              numberOfLines={3}
            >
              {event.name}
            </Text>
            <Text color="textMuted">{getVenueAndDates(event)}</Text>
          </View>
          {isUpcoming && (
            <View style={isLargeText ? styles.dayCountLine : styles.dayCount}>
              <Text variant="display">{countdown.dayCount}</Text>
              <Text variant="label" maxFontSizeMultiplier={1.3}>
                {t('season.hero.days', { count: countdown.dayCount })}
              </Text>
            </View>
          )}
        </View>
        <NextStepLine eventId={event.id} isLive={countdown.state === 'live'} />
      </HeroPanel>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, marginTop: spacing.xs },
  titles: { gap: spacing.xxs, paddingTop: spacing.sm },
  flexible: { flex: 1 },
  dayCountLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  dayCount: { alignItems: 'flex-end' },
});
