import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The large title of a tab's first screen; `children` are icon buttons at the right. */
export function TitleHeader({ title, children }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="title" style={styles.titles}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A back button and an optional `title` under an `eyebrow` (text or an element), then actions. */
export function BackHeader({ eyebrow, title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={[styles.titles, styles.afterButton]}>
        {typeof eyebrow === 'string' ? (
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : (
          eyebrow
        )}
        {Boolean(title) && (
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large title at the top of the content, under a `BackHeader` without one. */
export function PageTitle({ title, subtitle }) {
  return (
    <View style={styles.pageTitle}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  pageTitle: { gap: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  afterButton: { marginLeft: spacing.xs },
});
