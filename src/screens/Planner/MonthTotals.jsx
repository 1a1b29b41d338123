import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing, useIsLargeText } from '../../theme';

/** The month's day counts, and the privacy note that leads to "What teams see". */
export function MonthTotals({ totals }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View>
      <View style={[styles.totals, !isLargeText && styles.row]}>
        {Object.entries(totals).map(([name, count]) => (
          <Card key={name} accessible style={isLargeText ? styles.wideTotal : styles.total}>
            <Text variant="heading">{count}</Text>
            <Text variant="caption" color="textMuted">
              {t(`planner.totals.${name}`, { count })}
            </Text>
          </Card>
        ))}
      </View>
      <Touchable
        accessibilityHint={t('planner.shared.title')}
        onPress={() => navigation.navigate('SharedAvailability')}
        style={styles.privacyNote}
      >
        <Icon source={Lock} color="textMuted" size={14} />
        <Text variant="caption" color="textMuted" style={styles.privacyText}>
          {t('planner.privacy')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  total: { flex: 1, gap: 0, paddingRight: 0, paddingVertical: spacing.md },
  wideTotal: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  privacyNote: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
