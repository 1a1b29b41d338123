import { useMemo } from 'react';
import { View } from 'react-native';
import { ICON_BY_ITEM_ENTITY, ICON_BY_TRAVEL_MODE } from '../../components/entityIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../domain/dateFormat.js';
import { selectMemberView } from '../../domain/memberView.js';
import { buildTimeline, findNextItems } from '../../domain/timeline.js';
import { useDisplayZone } from '../../hooks/useDisplayZone';
import { useEventDetail } from '../../hooks/useEventDetail';
import { useNow } from '../../hooks/useNow';
import { i18n } from '../../i18n/i18n';
import { formatItemStart } from '../../i18n/itemTime';
import { getItemTitle, getLegTitle } from '../../i18n/rowTitles';
import { createStyleHook, spacing } from '../../theme';

function describeLeg(leg) {
  return {
    icon: ICON_BY_TRAVEL_MODE[leg.mode],
    parts: [formatDateTime(leg.departAt, leg.departTz, 'weekdayDayMonth'), getLegTitle(leg)],
  };
}

function describeItem(item, { now, timeZone, isHomeTime }) {
  const start = formatItemStart(item, { now, timeZone });
  return {
    icon: ICON_BY_ITEM_ENTITY[item.entity],
    parts: [
      isHomeTime ? i18n.t('season.hero.homeTime', { time: start }) : start,
      getItemTitle(item),
      item.location,
    ],
  };
}

/** The foot of the hero: the user's next departure, or during the event whatever comes first. */
export function NextStepLine({ eventId, isLive }) {
  const { data: detail } = useEventDetail(eventId);
  return detail ? <NextStep detail={detail} isLive={isLive} /> : null;
}

function NextStep({ detail, isLive }) {
  const styles = useStyles();
  const { now } = useNow();
  const displayZone = useDisplayZone(detail.event.venueTz);
  const items = useMemo(() => (isLive ? buildTimeline(detail) : []), [detail, isLive]);
  const { travelLegs } = selectMemberView(detail, detail.membership);
  const leg = travelLegs.find(({ departAt }) => departAt > now);
  const item = findNextItems(items, now).primary;

  if (!leg && !item) {
    return null;
  }
  const isLegFirst = !item || (leg && leg.departAt < item.startsAt);
  const step = isLegFirst ? describeLeg(leg) : describeItem(item, { now, ...displayZone });

  return (
    <View style={styles.line}>
      <Icon source={step.icon} size={16} />
      <Text variant="captionStrong" numberOfLines={3} style={styles.text}>
        {step.parts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 14,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
