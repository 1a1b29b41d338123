import { createInviteChanges } from './inviteChanges.js';

it('replaces only the declined invite of the address that is invited again', () => {
  const memberships = [
    { id: 'jo', inviteEmail: 'jo@example.com', status: 'declined' },
    { id: 'mia', inviteEmail: 'mia@example.com', status: 'declined' },
  ];
  const fields = { role: 'crew', jobTitle: 'Tyres' };
  expect(
    createInviteChanges({ team: { id: 'team' }, memberships }, ['jo@example.com'], fields),
  ).toMatchObject([
    { operation: 'update', entityId: 'jo', fields: { status: 'removed' } },
    {
      operation: 'create',
      fields: { teamId: 'team', inviteEmail: 'jo@example.com', role: 'crew', jobTitle: 'Tyres' },
    },
  ]);
});
