import { queryKeys } from './queryKeys';

export const PREFERENCES_STORAGE_KEY = 'preferences';

export const DEFAULT_PREFERENCES = { isHomeTimeShown: false, isCrashReportingEnabled: true };

export function getPreferencesQuery({ settingsStorage }) {
  return {
    queryKey: queryKeys.preferences(),
    queryFn: async () => ({
      ...DEFAULT_PREFERENCES,
      ...JSON.parse(await settingsStorage.getItem(PREFERENCES_STORAGE_KEY)),
    }),
  };
}
