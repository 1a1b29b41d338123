import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { CheckRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const ROWS_KEY_BY_PART = {
  hasSessions: 'sessions',
  hasScheduleItems: 'scheduleItems',
  hasMeals: 'meals',
  hasCrew: 'assignments',
};

/** The parts of the event that have something to copy. `parts` is as in `duplicateEventRows`. */
export function PartChecklist({ eventDetail, parts, onChange }) {
  const { t } = useTranslation();
  const filledParts = Object.entries(ROWS_KEY_BY_PART)
    .map(([name, rowsKey]) => ({ name, count: eventDetail[rowsKey].length }))
    .filter(({ count }) => count > 0);
  const losesAssignees =
    parts.hasScheduleItems &&
    !parts.hasCrew &&
    eventDetail.scheduleItems.some(item => item.assigneeIds.length > 0);

  if (filledParts.length === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ListGroup label={t('timetable.duplicate.whatToCopy')}>
        {filledParts.map(({ name, count }) => (
          <CheckRow
            key={name}
            title={t(`timetable.duplicate.${name}`)}
            value={count}
            isChecked={parts[name]}
            onPress={() => onChange({ ...parts, [name]: !parts[name] })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t(losesAssignees ? 'timetable.duplicate.noCrewHint' : 'timetable.duplicate.hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
