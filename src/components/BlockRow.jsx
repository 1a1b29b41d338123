import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { BadgeRow, QueuedBadge } from './Badge';
import { DatedRow } from './DatedRow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { formatDateRange } from '../domain/dateFormat.js';
import { i18n } from '../i18n/i18n';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../theme';

export const BlockRow = memo(function Row({ block }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeRange = !block.allDay && [block.startTime, block.endTime].filter(Boolean).join('–');
  const detail = [timeRange, block.reason].filter(Boolean).join(' · ');

  return (
    <DatedRow date={block.startDate} isMuted>
      <Touchable
        onPress={() => navigation.navigate('BlockEditor', { blockId: block.id })}
        style={styles.card}
      >
        <Icon source={Lock} color="textMuted" size={16} />
        <View style={styles.content}>
          <View style={styles.summary}>
            <Text variant="control" color="textMuted">
              {i18n.t(`common.blockType.${block.type}`)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDateRange(block)}
            </Text>
          </View>
          {detail !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {detail}
            </Text>
          )}
          {block.isQueued && (
            <BadgeRow>
              <QueuedBadge />
            </BadgeRow>
          )}
        </View>
      </Touchable>
    </DatedRow>
  );
});

const useStyles = createStyleHook(colors => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.busy,
  },
  content: { flex: 1, gap: spacing.xxs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
