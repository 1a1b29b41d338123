import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useBottomBarLayout } from '../components/toastClearance';
import { Touchable } from '../components/Touchable';
import { useInvites } from '../hooks/useInvites';
import { createStyleHook, radii, spacing, ThemeProvider } from '../theme';

const TAB_BY_ROUTE_NAME = {
  Season: { icon: Flag, labelKey: 'common.tabs.season' },
  Planner: { icon: CalendarDays, labelKey: 'common.tabs.planner' },
  Teams: { icon: Users, labelKey: 'common.tabs.teams' },
  Settings: { icon: Settings, labelKey: 'common.tabs.settings' },
};

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const handleLayout = useBottomBarLayout();
  const inviteCount = useInvites().data?.length ?? 0;

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <ThemeProvider scheme="dark">
        {state.routes.map((route, routeIndex) => (
          <TabButton
            key={route.key}
            navigation={navigation}
            routeKey={route.key}
            routeName={route.name}
            inviteCount={route.name === 'Teams' ? inviteCount : 0}
            isSelected={routeIndex === state.index}
          />
        ))}
      </ThemeProvider>
    </View>
  );
}

const TabButton = memo(function Tab({ navigation, routeKey, routeName, inviteCount, isSelected }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  const { icon, labelKey } = TAB_BY_ROUTE_NAME[routeName];
  const label = t(labelKey);

  const handlePress = () => {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(routeName);
    }
  };

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={inviteCount > 0 ? t('common.tabs.invites', { label, count: inviteCount }) : label}
      onPress={handlePress}
      style={styles.tab}
    >
      <View>
        <Icon source={icon} color={color} size={22} strokeWidth={isSelected ? 2.2 : 1.8} />
        {inviteCount > 0 && <View style={styles.dot} />}
      </View>
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10, paddingBottom: 6 },
  dot: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -6,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
