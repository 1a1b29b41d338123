import { memo } from 'react';
import { BlockRow } from '../../components/BlockRow';
import { DatedRow } from '../../components/DatedRow';
import { EventRow } from '../../components/EventRow';
import { TravelLegCard } from '../../components/TravelLegCard';

/** An `Entry` of domain/plannerMonth.js as a full-size row. */
export const EntryRow = memo(({ entry }) => {
  switch (entry.type) {
    case 'event':
      return <EventRow event={entry.event} conflicts={entry.conflicts} />;
    case 'block':
      return <BlockRow block={entry.block} />;
    default:
      return (
        <DatedRow date={entry.startDate} isMuted>
          <TravelLegCard leg={entry.leg} />
        </DatedRow>
      );
  }
});
