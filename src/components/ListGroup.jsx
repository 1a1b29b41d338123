import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme';
import { Text } from './Text';

/** Rows in one card with dividers between them, under an optional uppercase `label`. */
export function ListGroup({ label, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label && (
        <Text role="heading" variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { gap: spacing.sm },
  card: { paddingHorizontal: 14, borderRadius: radii.card, backgroundColor: colors.surface },
  divider: { height: 1, backgroundColor: colors.border },
}));
