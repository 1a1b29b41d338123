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

describe('createVehicleChange', () => {
  const context = { team: { id: 'team' }, memberships: [], events: [SPA, MONZA] };

  it('updates only the field that the user changed', () => {
    const initialValues = getVehicleValues({ label: 'Truck 1', eventIds: ['spa'] });
    const vehicle = { id: 'truck', ...initialValues, eventIds: ['spa', 'monza'] };
    const values = { ...initialValues, label: 'Truck 2' };
    expect(createVehicleChange(values, { ...context, vehicle, initialValues }).fields).toEqual({
      label: 'Truck 2',
    });
  });

  it('leaves out a removed driver and a deleted event', () => {
    const values = getVehicleValues({
      driverMembershipId: 'removed',
      eventIds: ['deleted', 'spa'],
    });
    expect(createVehicleChange(values, context).fields).toMatchObject({
      teamId: 'team',
      driverMembershipId: null,
      eventIds: ['spa'],
    });
  });
});
