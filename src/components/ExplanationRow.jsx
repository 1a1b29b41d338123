import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A heading and a short paragraph in a `ListGroup`. */
export function ExplanationRow({ icon, title, text }) {
  return (
    <View style={styles.row}>
      <Icon source={icon} />
      <View style={styles.texts}>
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text color="textMuted">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
