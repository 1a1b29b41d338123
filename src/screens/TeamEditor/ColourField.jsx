import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import {
  createStyleHook,
  getReadableTextColor,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  TEAM_COLOR_OPTIONS,
} from '../../theme';

/** Binds the form value `name` to one of the team colours. */
export function ColourField({ name, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ name });

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(TEAM_COLOR_OPTIONS).map(([colourName, colour]) => {
          const isSelected = colour === field.value.toUpperCase();
          return (
            <Touchable
              key={colourName}
              role="radio"
              aria-label={t(`teams.colours.${colourName}`)}
              aria-checked={isSelected}
              onPress={() => field.onChange(colour)}
              style={styles.touchTarget}
            >
              <View style={[styles.swatch, { backgroundColor: colour }]}>
                {isSelected && (
                  <Icon source={Check} tintColor={getReadableTextColor(colour)} strokeWidth={3} />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  touchTarget: { width: '16.6%', alignItems: 'center' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    // Keeps the black and the white swatch visible on a sheet of nearly the same colour.
    borderColor: colors.textDisabled,
  },
}));
