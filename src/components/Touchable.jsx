import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped: it has a role and dims while pressed. */
export function Touchable({ role = 'button', isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
