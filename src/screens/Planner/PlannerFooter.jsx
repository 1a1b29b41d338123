import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import Plane from 'lucide-react-native/icons/plane';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getMonth, getMonthRange } from '../../domain/calendarDate.js';
import { formatDate } from '../../domain/dateFormat.js';
import { spacing } from '../../theme';

/** The ways to add to `month`, under a hint while it `isEmpty`. */
export const PlannerFooter = memo(function Footer({ month, today, isEmpty }) {
  const { t } = useTranslation();
  const date = getMonth(today) === month ? today : getMonthRange(month).startDate;

  return (
    <View style={styles.footer}>
      {isEmpty && (
        <View style={styles.hint}>
          <Text role="heading" variant="subheading">
            {t('planner.empty.title', { month: formatDate(month, 'month') })}
          </Text>
          <Text color="textMuted">{t('planner.empty.message')}</Text>
        </View>
      )}
      {/* The rows look the same in every month, so turning it does not wait for them. */}
      <AddRows date={useDeferredValue(date)} />
    </View>
  );
});

const AddRows = memo(function Rows({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={CalendarPlus}
        title={t('block.newTitle')}
        onPress={() => navigation.navigate('BlockEditor', { date })}
      />
      <ListRow
        icon={Plane}
        title={t('travel.newTitle')}
        onPress={() => navigation.navigate('TravelLegEditor', { date })}
      />
      <ListRow
        icon={Flag}
        title={t('season.addPersonalEvent')}
        onPress={() => navigation.navigate('EventEditor', {})}
      />
    </ListGroup>
  );
});

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.sm },
  hint: { gap: spacing.xxs },
});
