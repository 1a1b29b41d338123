import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { CrewField } from '../../components/crew/CrewField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { listEventCrew } from '../../domain/eventCrew.js';
import { getMemberName } from '../../domain/members.js';
import { getRoomLabel } from '../../domain/rooms.js';
import { toggleIds } from '../../domain/toggleIds.js';
import { spacing } from '../../theme';
import { RoomSizeField } from './RoomSizeField';

const MAX_CHIP_COUNT = 30;

/** The room note and, for a team's event, who sleeps there. `roomId` is absent for a new room. */
export function RoomFields({ eventDetail, roomId }) {
  const { t } = useTranslation();
  const isWholeCrew = useWatch({ name: 'isWholeCrew' });

  return (
    <>
      <TextField
        isOptional
        multiline
        name="note"
        label={t('event.hotel.note')}
        placeholder={t('event.hotel.notePlaceholder')}
        style={styles.note}
      />
      {eventDetail.team && <SwitchField name="isWholeCrew" label={t('event.hotel.wholeCrew')} />}
      {eventDetail.team && !isWholeCrew && <Occupants eventDetail={eventDetail} roomId={roomId} />}
    </>
  );
}

/** Crew who have no other room are one tap away; the picker has everyone else. */
function Occupants({ eventDetail, roomId }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'memberIds' });
  const otherRoomByMemberId = new Map(
    eventDetail.hotels
      .filter(hotel => hotel.id !== roomId)
      .flatMap(hotel => hotel.memberIds.map(id => [id, hotel])),
  );
  const candidates = listEventCrew(eventDetail).filter(({ id }) => !otherRoomByMemberId.has(id));
  const candidateIds = candidates.map(({ id }) => id);

  const getRemark = ({ id }) => {
    const room = otherRoomByMemberId.get(id);
    return room && t('event.hotel.alreadyIn', { name: getRoomLabel(room) });
  };

  return (
    <View style={styles.occupants}>
      {!roomId && <RoomSizeField />}
      {candidates.length > 0 && (
        <View>
          <Text variant="label" color="textMuted">
            {t('event.hotel.candidates')}
          </Text>
          <View style={styles.chips}>
            {candidates.length > 2 && (
              <Chip
                label={t('event.hotel.allCandidates', { count: candidates.length })}
                isSelected={candidateIds.every(id => field.value.includes(id))}
                onPress={() => field.onChange(toggleIds(field.value, candidateIds))}
              />
            )}
            {candidates.slice(0, MAX_CHIP_COUNT).map(member => (
              <Chip
                key={member.id}
                label={getMemberName(member)}
                isSelected={field.value.includes(member.id)}
                onPress={() => field.onChange(toggleIds(field.value, [member.id]))}
              />
            ))}
          </View>
        </View>
      )}
      <CrewField
        name="memberIds"
        label={t('event.hotel.occupants')}
        placeholder={t('event.hotel.nobody')}
        eventDetail={eventDetail}
        getRemark={getRemark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 0 },
  occupants: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
