import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { CheckRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/Sheet';
import { findAssignment, findBusyOverlap } from '../../domain/availability.js';
import { formatDateRange } from '../../domain/dateFormat.js';
import { getMemberName } from '../../domain/members.js';

/** Lets the manager pick the events of one member on a date that has more than one. */
export function EventChoiceSheet({ row, column, onToggle, onClose }) {
  const { t } = useTranslation();

  const getSubtitle = event => {
    const busyDates = findBusyOverlap(row, event);
    const details = [
      formatDateRange(event),
      busyDates && t('availability.busyOn', { dates: formatDateRange(busyDates) }),
    ];
    return details.filter(Boolean).join(' · ');
  };

  return (
    <ModalSheet
      eyebrow={column.label}
      title={getMemberName(row.member)}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ListGroup label={t('availability.assignedTo')}>
        {column.events.map(event => (
          <CheckRow
            key={event.id}
            title={event.name}
            subtitle={getSubtitle(event)}
            isChecked={Boolean(findAssignment(row, event.id))}
            onPress={() => onToggle(event)}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
