import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SeasonScreen } from '../screens/SeasonScreen';
import { SCREEN_OPTIONS } from './stackOptions';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const TeamsStack = createNativeStackNavigator();

function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}

function TeamsNavigator() {
  return (
    <TeamsStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <TeamsStack.Screen
        name="TeamList"
        getComponent={() => require('../screens/TeamsScreen').TeamsScreen}
      />
      <TeamsStack.Screen
        name="Workspace"
        getComponent={() => require('../screens/WorkspaceScreen').WorkspaceScreen}
      />
    </TeamsStack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Season" component={SeasonScreen} />
      <Tab.Screen
        name="Planner"
        getComponent={() => require('../screens/PlannerScreen').PlannerScreen}
      />
      <Tab.Screen name="Teams" component={TeamsNavigator} />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('../screens/SettingsScreen').SettingsScreen}
      />
    </Tab.Navigator>
  );
}
