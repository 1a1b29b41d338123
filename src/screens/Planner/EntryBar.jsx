import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_BY_BLOCK_TYPE } from '../../components/entityIcons';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isAttendedEvent } from '../../domain/conflicts.js';
import { formatDateRange } from '../../domain/dateFormat.js';
import { i18n } from '../../i18n/i18n';
import { spacing, useColors, useTeamColors } from '../../theme';
import { getLaneFrame, MAX_GRID_FONT_SCALE } from './gridMetrics';

const BAR_RADIUS = 6;
const ICON_SIZE = 12;

/** An event that the user does not attend is only outlined. */
function describeEventBar(event, { isStart, colors, teamColors: { mark, tint } }) {
  const isCancelled = event.status === 'cancelled';
  const isAttended = isAttendedEvent(event);
  return {
    title: event.venueName || event.name,
    titleColor: isAttended ? 'text' : 'textMuted',
    titleStyle: isCancelled && styles.struckThrough,
    labelParts: [
      event.name,
      event.venueName,
      event.team?.name,
      event.status !== 'published' && i18n.t(`common.eventStatus.${event.status}`),
      !event.isAssigned && i18n.t('planner.notOnCrew'),
    ],
    fillStyle: isAttended
      ? [{ backgroundColor: tint, borderLeftColor: mark }, isStart && styles.markedStart]
      : [styles.outlined, { borderColor: isCancelled ? colors.busy : mark }],
    route: ['EventDetail', { eventId: event.id }],
  };
}

/** A block of one day has no room for its title, and shows an icon. */
function describeBlockBar(block, { columnCount, colors }) {
  const typeName = i18n.t(`common.blockType.${block.type}`);
  const icon = columnCount === 1 && ICON_BY_BLOCK_TYPE[block.type];
  return {
    icon,
    title: typeName,
    titleColor: 'textMuted',
    labelParts: [typeName],
    fillStyle: [{ backgroundColor: colors.border }, icon && styles.centered],
    route: ['BlockEditor', { blockId: block.id }],
  };
}

/**
 * A `Bar` of the grid, which passes the route of its `event` or `block` to `onOpen`. It takes the
 * bar's properties one by one, so that a save renders only the bars that it changes.
 */
export const EntryBar = memo(function Bar({ event, block, onOpen, ...bar }) {
  const colors = useColors();
  const teamColors = useTeamColors(event?.team?.colour);
  const row = event ?? block;
  const describeBar = event ? describeEventBar : describeBlockBar;
  const { icon, title, titleColor, titleStyle, labelParts, fillStyle, route } = describeBar(row, {
    ...bar,
    colors,
    teamColors,
  });
  const label = [...labelParts, formatDateRange(row), row.isQueued && i18n.t('common.queued')]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onOpen(...route)} style={getLaneFrame(bar)}>
      <View style={[styles.bar, bar.isStart && styles.start, bar.isEnd && styles.end, fillStyle]}>
        {icon ? (
          <Icon source={icon} color="textMuted" size={ICON_SIZE + 2} />
        ) : (
          <Text
            variant="badge"
            color={titleColor}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.title, titleStyle]}
          >
            {title}
          </Text>
        )}
        {row.isQueued && (
          <Icon source={CloudUpload} color="warning" size={ICON_SIZE} strokeWidth={2.4} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: 3,
    paddingHorizontal: 5,
  },
  start: { marginLeft: 1, borderTopLeftRadius: BAR_RADIUS, borderBottomLeftRadius: BAR_RADIUS },
  end: { marginRight: 1, borderTopRightRadius: BAR_RADIUS, borderBottomRightRadius: BAR_RADIUS },
  markedStart: { borderLeftWidth: 3 },
  outlined: { borderWidth: 1 },
  centered: { justifyContent: 'center' },
  title: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
});
