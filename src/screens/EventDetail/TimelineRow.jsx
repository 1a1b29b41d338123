import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge, BadgeRow, QueuedBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ICON_BY_ITEM_ENTITY } from '../../components/entityIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../domain/dateFormat.js';
import { getMinutesBetween } from '../../domain/time.js';
import { i18n } from '../../i18n/i18n';
import { getItemTitle } from '../../i18n/rowTitles';
import { createStyleHook, spacing, useIsLargeText } from '../../theme';
import { getChangeMark } from './describeChange';
import { TimeColumn } from './TimeColumn';

function getItemSubtitle(item) {
  const parts =
    item.entity === 'session'
      ? [
          item.location || i18n.t('weekend.onTrack'),
          item.isTimeConfirmed && formatDuration(getMinutesBetween(item.startsAt, item.endsAt)),
        ]
      : [item.location];
  return [...parts, item.note].filter(Boolean).join(' · ');
}

export const TimelineRow = memo(({ item, timeZone, tabDate, isOtherZone, isRunning }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const subtitle = getItemSubtitle(item);
  const isHighlighted = item.isMine && !item.isRemoved;

  return (
    <Touchable
      isDisabled={item.isRemoved}
      onPress={() => navigation.navigate('ItemDetails', { eventId: item.eventId, itemId: item.id })}
      style={[styles.row, isLargeText && styles.stackedRow]}
    >
      <TimeColumn item={item} timeZone={timeZone} tabDate={tabDate} isWide={isOtherZone} />
      <Card
        style={[
          styles.card,
          !isLargeText && styles.flexible,
          (item.entity === 'meal' || item.isRemoved) && styles.outlined,
          isHighlighted && styles.highlighted,
        ]}
      >
        <Icon
          source={ICON_BY_ITEM_ENTITY[item.entity]}
          color={isHighlighted ? 'accent' : 'textMuted'}
          size={18}
        />
        <View style={styles.flexible}>
          <Text
            variant="rowTitle"
            color={item.isRemoved ? 'textMuted' : 'text'}
            style={item.isRemoved && styles.struck}
          >
            {getItemTitle(item)}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
          {(isRunning || item.change || item.needsAssignee || item.isQueued) && (
            <BadgeRow style={styles.badges}>
              {isRunning && <Badge tone="live" label={i18n.t('weekend.now')} />}
              {item.change && <Badge tone="warning" label={getChangeMark(item.change, timeZone)} />}
              {item.needsAssignee && (
                <Badge tone="warning" label={i18n.t('weekend.item.unassigned')} />
              )}
              {item.isQueued && <QueuedBadge />}
            </BadgeRow>
          )}
        </View>
        {isHighlighted && <Badge tone="accent" label={i18n.t('weekend.you')} />}
      </Card>
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.edge,
    marginBottom: 6,
  },
  stackedRow: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: spacing.xs,
    marginBottom: spacing.md,
  },
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  flexible: { flex: 1 },
  outlined: { borderColor: colors.border, backgroundColor: colors.background },
  highlighted: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
  struck: { textDecorationLine: 'line-through' },
  badges: { marginTop: spacing.xs },
}));
