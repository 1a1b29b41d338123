import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme';
import { CELL_SIZE, COLUMN_WIDTH, MAX_GRID_FONT_SCALE } from './gridLayout';

/**
 * One member on one date; a button when the team has an event on that date. Hundreds are mounted
 * at once, so it takes its labels and the team's colours as props.
 */
export const GridCell = memo(function Cell({
  memberId,
  memberName,
  column,
  state,
  stateLabels,
  teamColors,
  onPress,
}) {
  const styles = useCellStyles();
  const isEventDate = column.events.length > 0;
  const isBusy = state === 'busy' || state === 'conflict';
  const style = [
    styles.cell,
    styles[state],
    { left: column.index * COLUMN_WIDTH },
    state === 'assigned' && { backgroundColor: teamColors.tint },
  ];

  if (!isEventDate && !isBusy) {
    return <View style={style} />;
  }

  const label = [memberName, column.label, stateLabels[state]].join(', ');
  const busyText = isBusy && (
    <Text
      variant="badge"
      color={state === 'conflict' ? 'danger' : 'text'}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    >
      {stateLabels.busy}
    </Text>
  );

  if (!isEventDate) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {busyText}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress(memberId, column)} style={style}>
      {busyText}
      {state === 'assigned' && (
        <View style={[styles.checkMark, { borderColor: teamColors.onTint }]} />
      )}
      {!isBusy && state !== 'assigned' && <View style={styles.assignableMark} />}
    </Touchable>
  );
});

/** Keyed by cell state. The legend shares them. */
export const useCellStyles = createStyleHook(colors => ({
  cell: {
    position: 'absolute',
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  free: { backgroundColor: colors.surface },
  unknown: { borderWidth: 1, borderColor: colors.border },
  busy: { backgroundColor: colors.busy },
  conflict: { backgroundColor: colors.dangerSurface, borderWidth: 2, borderColor: colors.danger },
  // Two borders of a rotated box: an SVG icon in every cell would slow scrolling down.
  checkMark: {
    width: 7,
    height: 12,
    marginTop: -3,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
  assignableMark: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.textDisabled,
  },
}));
