import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G } from 'react-native-svg';
import { GridBox } from '../../components/GridBox';
import { HeroPanel } from '../../components/HeroPanel';
import { Text } from '../../components/Text';
import { spacing, useColors } from '../../theme';

export function BrandHero() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <HeroPanel isAttachedToTop style={[styles.hero, { paddingTop: top + spacing.edge }]}>
      <StartingGrid />
      <View style={styles.brand}>
        <BrandMark />
        <Text variant="subheading">{t('common.appName')}</Text>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {t('auth.headline')}
        </Text>
        <Text color="textMuted">{t('auth.tagline')}</Text>
      </View>
    </HeroPanel>
  );
}

function BrandMark() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={32} height={26}>
        <GridBox x={2} y={2} width={12} strokeWidth={2.6} stroke={colors.accent} />
        <GridBox x={17} y={14} width={12} strokeWidth={2.6} stroke={colors.text} />
      </Svg>
    </View>
  );
}

function StartingGrid() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.grid}>
      <Svg width={220} height={250}>
        <G transform="rotate(18 110 125)">
          <GridBox x={124} y={0} width={62} strokeWidth={5} stroke={colors.border} />
          <GridBox x={44} y={66} width={62} strokeWidth={5} stroke={colors.accent} />
          <GridBox x={134} y={124} width={62} strokeWidth={5} stroke={colors.border} />
          <GridBox x={44} y={184} width={62} strokeWidth={5} stroke={colors.border} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxl,
    marginHorizontal: -spacing.edge,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    paddingBottom: spacing.xl,
  },
  grid: { position: 'absolute', top: 0, right: 0 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { gap: spacing.sm },
});
