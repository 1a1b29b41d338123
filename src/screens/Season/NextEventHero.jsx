import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownLabel } from '../../components/CountdownLabel';
import { HeroPanel } from '../../components/HeroPanel';
import { TeamLabel } from '../../components/TeamDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getVenueAndDates } from '../../i18n/rowTitles';
import { spacing } from '../../theme';
import { NextStepLine } from './NextStepLine';

export const NextEventHero = memo(function Hero({ event, countdown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUpcoming = countdown.state === 'upcoming';
  const label = t(countdown.state === 'live' ? 'season.hero.live' : 'season.hero.next', {
    team: event.team?.name ?? t('common.personal'),
  });

  return (
    <Touchable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <HeroPanel teamColour={event.team?.colour}>
        <View style={styles.labelRow}>
          <TeamLabel colour={event.team?.colour} label={label} />
          {!isUpcoming && <CountdownLabel countdown={countdown} />}
        </View>
        <View style={styles.summary}>
          <View style={styles.titles}>
            <Text variant="heading" numberOfLines={3}>
              {event.name}
            </Text>
            <Text color="textMuted">{getVenueAndDates(event)}</Text>
          </View>
          {isUpcoming && (
            <View style={styles.dayCount}>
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
  titles: { flex: 1, gap: spacing.xxs, paddingTop: spacing.sm },
  dayCount: { alignItems: 'flex-end' },
});
