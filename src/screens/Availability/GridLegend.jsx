import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { useCellStyles } from './GridCell';
import { MAX_GRID_FONT_SCALE } from './gridLayout';

const STATES = ['free', 'assigned', 'busy', 'conflict'];

export const GridLegend = memo(function Legend({ teamColors, hint }) {
  const { t } = useTranslation();
  const cellStyles = useCellStyles();
  const textProps = {
    variant: 'caption',
    color: 'textMuted',
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  };

  return (
    <View style={styles.legend}>
      <View style={styles.entries}>
        {STATES.map(state => (
          <View key={state} style={styles.entry}>
            <View
              style={[styles.swatch, cellStyles[state] ?? { backgroundColor: teamColors.tint }]}
            />
            <Text {...textProps}>{t(`availability.legend.${state}`)}</Text>
          </View>
        ))}
      </View>
      <Text {...textProps}>{hint}</Text>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: spacing.xxs, paddingHorizontal: spacing.edge, paddingVertical: spacing.sm },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: spacing.xs },
});
