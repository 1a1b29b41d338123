/**
 * Opens a team's workspace from any screen, closing whatever lies over the tabs.
 *
 * @param {{ teamId: string, tab?: 'events' | 'crew' | 'vehicles' | 'availability' }} params
 */
export function openWorkspace(navigation, params) {
  const teamsParams = { screen: 'Workspace', params, initial: false };
  navigation.navigate('Tabs', { screen: 'Teams', params: teamsParams }, { pop: true });
}
