import { StyleSheet, View } from 'react-native';
import { getInitials } from '../domain/text.js';
import { radii, useColors, useTeamColors } from '../theme';
import { Text } from './Text';

/** A person's initials in a circle. */
export function Avatar({ name, size = 40, isMuted }) {
  const colors = useColors();
  return (
    <Initials
      name={name}
      size={size}
      borderRadius={radii.full}
      backgroundColor={isMuted ? colors.border : colors.text}
      textColor={isMuted ? colors.text : colors.textInverse}
    />
  );
}

/** A team's initials on its colour. */
export function TeamAvatar({ team, size = 48 }) {
  const { mark, onMark } = useTeamColors(team.colour);
  return (
    <Initials
      name={team.name}
      size={size}
      borderRadius={radii.field}
      backgroundColor={mark}
      textColor={onMark}
    />
  );
}

function Initials({ name, size, borderRadius, backgroundColor, textColor }) {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      <Text
        variant={size > 40 ? 'rowTitle' : 'captionStrong'}
        maxFontSizeMultiplier={1}
        style={{ color: textColor }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
