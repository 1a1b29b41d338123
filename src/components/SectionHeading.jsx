import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

/** A heading such as a month, with an optional `detail` at the right. */
export function SectionHeading({ title, detail, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
