import CloudUpload from 'lucide-react-native/icons/cloud-upload';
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

/** A `Bar` of the grid, which passes the route of its event or block to `onOpen`. */
export function EntryBar({ bar, onOpen }) {
  const Bar = bar.entry.event ? EventBar : BlockBar;
  return <Bar bar={bar} onOpen={onOpen} />;
}

/** An event that the user does not attend is only outlined. */
function EventBar({ bar, onOpen }) {
  const { event } = bar.entry;
  const colors = useColors();
  const { mark, tint } = useTeamColors(event.team?.colour);
  const isCancelled = event.status === 'cancelled';
  const isAttended = isAttendedEvent(event);
  const fillStyle = isAttended
    ? [{ backgroundColor: tint, borderLeftColor: mark }, bar.isStart && styles.markedStart]
    : [styles.outlined, { borderColor: isCancelled ? colors.busy : mark }];

  return (
    <BarButton
      bar={bar}
      row={event}
      labelParts={[
        event.name,
        event.venueName,
        event.team?.name,
        event.status !== 'published' && i18n.t(`common.eventStatus.${event.status}`),
        !event.isAssigned && i18n.t('planner.notOnCrew'),
      ]}
      fillStyle={fillStyle}
      onPress={() => onOpen('EventDetail', { eventId: event.id })}
    >
      <BarTitle color={isAttended ? 'text' : 'textMuted'} isStruckThrough={isCancelled}>
        {event.venueName || event.name}
      </BarTitle>
    </BarButton>
  );
}

function BlockBar({ bar, onOpen }) {
  const { block } = bar.entry;
  const colors = useColors();
  const typeName = i18n.t(`common.blockType.${block.type}`);
  const hasRoomForText = bar.columnCount > 1;

  return (
    <BarButton
      bar={bar}
      row={block}
      labelParts={[typeName]}
      fillStyle={[{ backgroundColor: colors.border }, !hasRoomForText && styles.centered]}
      onPress={() => onOpen('BlockEditor', { blockId: block.id })}
    >
      {hasRoomForText ? (
        <BarTitle color="textMuted">{typeName}</BarTitle>
      ) : (
        <Icon source={ICON_BY_BLOCK_TYPE[block.type]} color="textMuted" size={ICON_SIZE + 2} />
      )}
    </BarButton>
  );
}

function BarButton({ bar, row, labelParts, fillStyle, onPress, children }) {
  const label = [...labelParts, formatDateRange(row), row.isQueued && i18n.t('common.queued')]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress} style={getLaneFrame(bar)}>
      <View style={[styles.bar, bar.isStart && styles.start, bar.isEnd && styles.end, fillStyle]}>
        {children}
        {row.isQueued && (
          <Icon source={CloudUpload} color="warning" size={ICON_SIZE} strokeWidth={2.4} />
        )}
      </View>
    </Touchable>
  );
}

function BarTitle({ isStruckThrough, ...textProps }) {
  return (
    <Text
      variant="badge"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={[styles.title, isStruckThrough && styles.struckThrough]}
      {...textProps}
    />
  );
}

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
