import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

/** A soft grey card; with `onPress`, a button. */
export function Card({ onPress, style, ...viewProps }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    gap: spacing.xxs,
  },
}));
