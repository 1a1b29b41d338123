import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ANNOUNCED_ROLES = ['alert', 'status'];

/** A tinted message. `tone` is `accent`, `success`, `warning` or `danger`. */
export function Notice({ tone = 'accent', icon = TriangleAlert, title, message, ...cardProps }) {
  const colors = useColors();
  useAnnouncement(
    ANNOUNCED_ROLES.includes(cardProps.role) && [title, message].filter(Boolean).join('. '),
  );
  return (
    <Card style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]} {...cardProps}>
      <Icon source={icon} color={tone} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="rowTitle">{title}</Text>}
        {Boolean(message) && (
          <Text variant="caption" color={title ? 'textMuted' : 'text'}>
            {message}
          </Text>
        )}
      </View>
      {cardProps.onPress && <Icon source={ChevronRight} color="textMuted" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
