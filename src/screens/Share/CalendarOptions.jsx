import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';

/**
 * What goes into a calendar file: the `fixedRow`, and a switch for each of `options`, whose `name`
 * is a key of `values`.
 */
export function CalendarOptions({ fixedRow, options, values, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textMuted">{t('timetable.share.calendarIntro')}</Text>
      <ListGroup label={t('timetable.share.inFile')}>
        <ListRow {...fixedRow} />
        {options.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            value={values[name]}
            onChange={value => onChange({ ...values, [name]: value })}
          />
        ))}
      </ListGroup>
      <Notice icon={Lock} message={t('timetable.share.privacy')} />
    </>
  );
}
