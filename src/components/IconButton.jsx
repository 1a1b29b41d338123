import { createStyleHook, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `variant` is `secondary`, `primary` or `plain`; `label` is read aloud. */
export function IconButton({ icon, label, variant = 'secondary', isDisabled, ...touchableProps }) {
  const styles = useStyles();
  const enabledColor = { primary: 'textInverse', secondary: 'text', plain: 'textMuted' }[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, styles[variant]]}
      {...touchableProps}
    >
      <Icon source={icon} color={isDisabled ? 'textDisabled' : enabledColor} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface },
}));
