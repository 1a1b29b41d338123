import {
  getMemberName,
  getShortMemberName,
  isLastManager,
  listCurrentMembers,
  searchMembers,
} from './members.js';

function buildMember(fields) {
  return { displayName: null, jobTitle: '', role: 'crew', status: 'active', ...fields };
}

it.each([
  [{ displayName: 'Alex Lindqvist' }, 'A. Lindqvist'],
  [{ displayName: 'Kees van der Visser' }, 'K. van der Visser'],
  [{ displayName: 'Kimi' }, 'Kimi'],
  [{ inviteEmail: 'jo@example.com' }, 'jo@example.com'],
])('shortens the name of %j to %s', (fields, expectedName) => {
  expect(getShortMemberName(buildMember(fields))).toBe(expectedName);
});

it('lists active members by name, then invitees, and no declined member', () => {
  const members = listCurrentMembers([
    buildMember({ inviteEmail: 'ann@example.com', status: 'invited' }),
    buildMember({ displayName: 'Zoe' }),
    buildMember({ inviteEmail: 'bob@example.com', status: 'declined' }),
    buildMember({ displayName: 'émile' }),
  ]);
  expect(members.map(getMemberName)).toEqual(['émile', 'Zoe', 'ann@example.com']);
});

it('finds a member by words from their name and job title, ignoring accents', () => {
  const members = [
    buildMember({ displayName: 'Tomáš Novák', jobTitle: 'Tyres' }),
    buildMember({ displayName: 'Eva Novák', jobTitle: 'Chef' }),
  ];
  expect(searchMembers(members, 'tyre novak').map(getMemberName)).toEqual(['Tomáš Novák']);
});

describe('isLastManager', () => {
  const manager = buildMember({ id: 'first', role: 'manager' });

  it('is false while another manager is active', () => {
    const other = buildMember({ id: 'second', role: 'manager' });
    expect(isLastManager(manager, [manager, other])).toBe(false);
  });

  it('is true while the other manager has not accepted', () => {
    const other = buildMember({ id: 'second', role: 'manager', status: 'invited' });
    expect(isLastManager(manager, [manager, other])).toBe(true);
  });

  it('is false for a crew member', () => {
    const crewMember = buildMember({ id: 'second' });
    expect(isLastManager(crewMember, [manager, crewMember])).toBe(false);
  });
});
