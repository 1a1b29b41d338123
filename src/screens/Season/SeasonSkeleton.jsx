import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radii, spacing } from '../../theme';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

/** The outline of the Season list, shown until the first sync delivers rows. */
export function SeasonSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('season.firstSync')} style={styles.list}>
      <View style={styles.hero} />
      <View style={styles.heading} />
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.date} />
          <View style={styles.card} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ surface: backgroundColor }) => ({
  list: { gap: spacing.sm },
  hero: { height: 168, marginBottom: spacing.lg, borderRadius: radii.hero, backgroundColor },
  heading: { width: 96, height: 20, borderRadius: radii.small, backgroundColor },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  date: { width: 40, height: 40, borderRadius: radii.small, backgroundColor },
  card: { flex: 1, height: 62, borderRadius: radii.card, backgroundColor },
}));
