import { useTranslation } from 'react-i18next';
import { QueuedBadge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalSheet } from '../../components/Sheet';
import { useModalDismissal } from '../../components/useModalDismissal';
import { getMemberName, sortMembers } from '../../domain/members.js';
import { getLegTitle } from '../../i18n/rowTitles';

/** Lists the people on one journey, to pick whose leg to edit. */
export function TravellerPicker({ legs, memberships, onSelect, onClose }) {
  const { t } = useTranslation();
  const { modalProps, runAfterDismissal } = useModalDismissal();
  const travellerRows = sortMembers(memberships).flatMap(member =>
    legs
      .filter(leg => leg.membershipId === member.id)
      .map(leg => (
        <ListRow
          key={leg.id}
          title={getMemberName(member)}
          subtitle={leg.bookingRef}
          badge={leg.isQueued && <QueuedBadge />}
          onPress={() => runAfterDismissal(() => onSelect(leg))}
        />
      )),
  );

  return (
    <ModalSheet
      {...modalProps}
      eyebrow={t('event.travel.travellerCount', { count: legs.length })}
      title={getLegTitle(legs[0])}
      onClose={onClose}
    >
      <ListGroup>{travellerRows}</ListGroup>
    </ModalSheet>
  );
}
