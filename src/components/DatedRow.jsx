import { StyleSheet, View } from 'react-native';
import { formatDate } from '../domain/dateFormat.js';
import { spacing, useIsLargeText } from '../theme';
import { Text } from './Text';

/** A card with its day and weekday in a column beside it. The card's own text names the date. */
export function DatedRow({ date, isMuted, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.dateColumn, isLargeText && styles.wideDateColumn]}>
        <Text variant="heading" color={isMuted ? 'textMuted' : 'text'}>
          {formatDate(date, 'day')}
        </Text>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.3}>
          {formatDate(date, 'weekday')}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingBottom: spacing.sm },
  dateColumn: { width: 40, alignItems: 'center' },
  wideDateColumn: { width: 48 },
  content: { flex: 1 },
});
