import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateTimeFields';
import { FieldRow } from '../../components/form/FieldFrame';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { getSharedEdits, listOtherRooms } from '../../domain/forms/hotelForm.js';

/** The hotel and the dates. Editing them on a stored `room` offers the edit to its other rooms. */
export function StayFields({ room, hotels }) {
  const { t } = useTranslation();
  const values = useWatch();
  const count = room ? listOtherRooms(hotels, room).length : 0;
  const { isHotelEdited, areDatesEdited } = count > 0 ? getSharedEdits(values, room) : {};

  return (
    <>
      <TextField name="name" label={t('event.hotel.name')} autoCapitalize="words" />
      <TextField
        isOptional
        name="address"
        label={t('event.address')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {isHotelEdited && (
        <SwitchField name="shouldShareHotel" label={t('event.hotel.shareHotel', { count })} />
      )}
      <FieldRow>
        <DateField name="checkIn" label={t('event.hotel.checkIn')} dateStyle="weekdayDayMonth" />
        <DateField name="checkOut" label={t('event.hotel.checkOut')} dateStyle="weekdayDayMonth" />
      </FieldRow>
      {areDatesEdited && (
        <SwitchField name="shouldShareDates" label={t('event.hotel.shareDates', { count })} />
      )}
    </>
  );
}
