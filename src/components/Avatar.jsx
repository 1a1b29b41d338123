import { StyleSheet, View } from 'react-native';
import { getInitials } from '../domain/text.js';
import { getReadableTextColor, radii, useColors } from '../theme';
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

/** A team's initials on its exact colour. The border keeps a white or black tile visible. */
export function TeamAvatar({ team }) {
  const colors = useColors();
  return (
    <Initials
      name={team.name}
      size={48}
      borderRadius={radii.field}
      backgroundColor={team.colour}
      borderColor={colors.border}
      textColor={getReadableTextColor(team.colour)}
    />
  );
}

function Initials({
  name,
  size,
  borderRadius,
  backgroundColor,
  borderColor = backgroundColor,
  textColor,
}) {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor, borderColor },
      ]}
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
  frame: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
