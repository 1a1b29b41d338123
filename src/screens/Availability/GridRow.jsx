import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getCellState } from '../../domain/availability.js';
import { getMemberName, getShortMemberName } from '../../domain/members.js';
import { i18n } from '../../i18n/i18n';
import { spacing } from '../../theme';
import { GridCell } from './GridCell';
import { CELL_SIZE, MAX_GRID_FONT_SCALE } from './gridLayout';

/** The cells of one member for the rendered `columns`. */
export const CellRow = memo(function Cells({ row, top, columns, ...cellProps }) {
  const memberName = getMemberName(row.member);
  return (
    <View style={[styles.row, { top }]}>
      {columns.map(column => (
        <GridCell
          key={column.index}
          memberId={row.member.id}
          memberName={memberName}
          column={column}
          state={getCellState(row, column)}
          {...cellProps}
        />
      ))}
    </View>
  );
});

export const NameRow = memo(function Name({ row, top, isHighlighted }) {
  const { member, assignments } = row;
  const detail = member.status === 'invited' ? i18n.t('teams.members.invited') : member.jobTitle;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

  return (
    <View style={[styles.row, styles.nameRow, { top }]}>
      <View style={styles.names}>
        <Text variant="captionStrong" color={isHighlighted ? 'danger' : 'text'} {...textProps}>
          {getShortMemberName(member)}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textMuted" {...textProps}>
            {detail}
          </Text>
        )}
      </View>
      {assignments.some(assignment => assignment.isQueued) && (
        <View accessible role="img" aria-label={i18n.t('common.queued')}>
          <Icon source={CloudUpload} color="warning" size={14} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: CELL_SIZE },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.edge,
    paddingRight: spacing.xs,
  },
  names: { flex: 1 },
});
