import { usePreferences } from './usePreferences';
import { useProfile } from './useProfile';

/** The zone in which the times of an event at `venueTz` are shown, following the user's setting. */
export function useDisplayZone(venueTz) {
  const { preferences } = usePreferences();
  const homeTz = useProfile().data?.homeTz;
  const isHomeTime = preferences.isHomeTimeShown && Boolean(homeTz);
  return { timeZone: isHomeTime ? homeTz : venueTz, isHomeTime };
}
