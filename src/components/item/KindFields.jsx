import Coffee from 'lucide-react-native/icons/coffee';
import Ellipsis from 'lucide-react-native/icons/circle-ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Timer from 'lucide-react-native/icons/timer';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TIME_BY_MEAL_KIND } from '../../domain/forms/itemDefaults.js';
import { guessSessionKind } from '../../domain/timetable/sessionKind.js';
import { ChoiceField } from '../form/ChoiceField';
import { setFormValues } from '../form/setFormValues';

const ICON_BY_SESSION_KIND = { practice: Gauge, qualifying: Timer, race: Flag, other: Ellipsis };
const ICON_BY_MEAL_KIND = { breakfast: Coffee, lunch: Sandwich, dinner: Utensils };

function listOptions(iconByKind, getLabel) {
  return Object.entries(iconByKind).map(([value, icon]) => ({
    value,
    icon,
    label: getLabel(value),
  }));
}

/** While `isNew`, the kind follows the title until the user picks one. */
export function SessionKindField({ isNew }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const title = useWatch({ name: 'title' });
  const isPickedRef = useRef(!isNew);

  useEffect(() => {
    if (!isPickedRef.current && title !== '') {
      setValue('kind', guessSessionKind(title));
    }
  }, [title, setValue]);

  return (
    <ChoiceField
      name="kind"
      label={t('event.item.kind')}
      options={listOptions(ICON_BY_SESSION_KIND, kind => t(`common.sessionKind.${kind}`))}
      onPick={() => {
        isPickedRef.current = true;
      }}
    />
  );
}

/** While `isNew`, picking a meal moves a time that the user has not set to that meal's usual one. */
export function MealKindField({ isNew }) {
  const { t } = useTranslation();
  const form = useFormContext();

  const handlePick = kind => {
    if (isNew && Object.values(DEFAULT_TIME_BY_MEAL_KIND).includes(form.getValues('startTime'))) {
      setFormValues(form, { startTime: DEFAULT_TIME_BY_MEAL_KIND[kind] });
    }
  };

  return (
    <ChoiceField
      name="kind"
      label={t('event.item.kind')}
      options={listOptions(ICON_BY_MEAL_KIND, kind => t(`common.mealKind.${kind}`))}
      onPick={handlePick}
    />
  );
}
