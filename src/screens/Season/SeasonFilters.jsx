import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { ALL_TEAMS_FILTER, PERSONAL_FILTER } from '../../domain/season.js';
import { compareText } from '../../domain/text.js';
import { i18n } from '../../i18n/i18n';

/** One option for each source of rows, after "All". Empty when there is only one source. */
export function listFilterOptions(events, blocks) {
  const teamById = new Map(events.filter(({ team }) => team).map(({ team }) => [team.id, team]));
  const options = [...teamById.values()]
    .map(team => ({ value: team.id, label: team.name, teamColour: team.colour }))
    .sort((first, second) => compareText(first.label, second.label));
  if (blocks.length > 0 || events.some(({ team }) => !team)) {
    options.push({ value: PERSONAL_FILTER, label: i18n.t('common.personal') });
  }
  const allOption = { value: ALL_TEAMS_FILTER, label: i18n.t('season.filter.all') };
  return options.length > 1 ? [allOption, ...options] : [];
}

export function SeasonFilters({ options, filter, onFilterChange, isPastShown, onPastShownChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        icon={History}
        label={t('season.filter.past')}
        isSelected={isPastShown}
        onPress={() => onPastShownChange(!isPastShown)}
      />
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="radio"
          isSelected={value === filter}
          onPress={() => onFilterChange(value)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}
