import { createVehicleChange, findVehicleOverlap, getVehicleValues } from './vehicles.js';

const SPA = { id: 'spa', startDate: '2027-05-07', endDate: '2027-05-09', status: 'published' };
const MONZA = { id: 'monza', startDate: '2027-05-09', endDate: '2027-05-11', status: 'draft' };
const TODAY = '2027-04-27';

it('finds two events that share one date', () => {
  expect(findVehicleOverlap([SPA, MONZA], TODAY)).toEqual({
    events: [SPA, MONZA],
    startDate: '2027-05-09',
    endDate: '2027-05-09',
  });
});

it('allows events on consecutive dates', () => {
  expect(findVehicleOverlap([SPA, { ...MONZA, startDate: '2027-05-10' }], TODAY)).toBeNull();
});

it('ignores a cancelled event', () => {
  expect(findVehicleOverlap([SPA, { ...MONZA, status: 'cancelled' }], TODAY)).toBeNull();
});

it('ignores an overlap that has passed', () => {
  expect(findVehicleOverlap([SPA, MONZA], '2027-05-10')).toBeNull();
});

it('starts a new vehicle on the given event', () => {
  expect(getVehicleValues(undefined, 'spa').eventIds).toEqual(['spa']);
});

it('updates only the field that the user changed', () => {
  const initialValues = getVehicleValues({ label: 'Truck 1', eventIds: ['spa'] });
  const vehicle = { id: 'truck', ...initialValues, eventIds: ['spa', 'monza'] };
  const values = { ...initialValues, label: 'Truck 2' };
  expect(createVehicleChange(values, { vehicle, initialValues }).fields).toEqual({
    label: 'Truck 2',
  });
});
