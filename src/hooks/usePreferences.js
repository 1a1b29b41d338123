import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  DEFAULT_PREFERENCES,
  getPreferencesQuery,
  PREFERENCES_STORAGE_KEY,
} from './preferencesQuery';
import { useServices } from './useServices';

/** This device's settings. `preferences` is always defined; `setPreference(key, value)` is async. */
export function usePreferences() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: preferences = DEFAULT_PREFERENCES } = useQuery(getPreferencesQuery(services));

  const setPreference = useCallback(
    async (key, value) => {
      const query = getPreferencesQuery(services);
      await queryClient.ensureQueryData(query);
      const nextPreferences = queryClient.setQueryData(query.queryKey, current => ({
        ...current,
        [key]: value,
      }));
      if (key === 'isCrashReportingEnabled') {
        services.crashReporter.setEnabled(value);
      }
      await services.settingsStorage.setItem(
        PREFERENCES_STORAGE_KEY,
        JSON.stringify(nextPreferences),
      );
    },
    [queryClient, services],
  );

  return { preferences, setPreference };
}
