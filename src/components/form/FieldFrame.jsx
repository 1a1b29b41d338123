import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** A field's label, its control, and under them its `errorMessage` or else its `hint`. */
export function FieldFrame({ label, isOptional, detail, hint, errorMessage, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.labelRow}>
        <Text variant="label" color="textMuted" style={styles.label}>
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </Text>
        {detail}
      </View>
      {children}
      <FieldError message={errorMessage} />
      {!errorMessage && Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="captionStrong" color="danger">
      {message}
    </Text>
  );
}

/** Sets two fields side by side, or one above the other in large text. */
export function FieldRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stackedRow : styles.row}>
      {children.map((field, fieldIndex) => (
        <View key={fieldIndex} style={!isLargeText && styles.column}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  column: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  stackedRow: { gap: spacing.lg },
});
