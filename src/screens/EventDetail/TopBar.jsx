import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { TeamLabel } from '../../components/TeamDot';
import { createStyleHook, MIN_TOUCH_SIZE, spacing, ThemeProvider } from '../../theme';

export const TOP_BAR_HEIGHT = spacing.xs + MIN_TOUCH_SIZE + spacing.sm;

/** Lies over the hero, and turns opaque once the list scrolls. `children` are pinned under it. */
export function TopBar({ view, date, isViewAs, isScrolled, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { event, team, canEdit } = view;
  const teamName = team?.name ?? t('common.personal');

  return (
    <View style={styles.overlay}>
      <View style={[styles.bar, { paddingTop: top + spacing.xs }, isScrolled && styles.opaque]}>
        <ThemeProvider scheme="hero">
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.title}>
            <TeamLabel colour={team?.colour} label={isScrolled ? event.name : teamName} />
          </View>
          {canEdit && !isViewAs && (
            <IconButton
              icon={Pencil}
              label={t('event.editor.editTitle')}
              onPress={() =>
                navigation.navigate('EventOverview', { eventId: event.id }, { pop: true })
              }
            />
          )}
          {!isViewAs && (
            <IconButton
              icon={Share}
              label={t('weekend.share')}
              onPress={() => navigation.navigate('Share', { eventId: event.id, date })}
            />
          )}
        </ThemeProvider>
      </View>
      {children && <View style={styles.pinned}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingBottom: spacing.sm,
  },
  opaque: { backgroundColor: colors.hero },
  title: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  pinned: {
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
