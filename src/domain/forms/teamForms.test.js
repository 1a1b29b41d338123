import { classifyEmailList, createInviteFormSchema } from './teamForms.js';

const buildMember = (inviteEmail, status = 'active') => ({ inviteEmail, status });

function getIssueParams(emailList, memberships = []) {
  const values = { emailList, jobTitle: '', isManager: false };
  return createInviteFormSchema(memberships).safeParse(values).error?.issues[0].params;
}

it('separates new addresses from members, invitees and bad entries', () => {
  const memberships = [buildMember('jo@example.com'), buildMember('mia@example.com', 'invited')];
  expect(
    classifyEmailList('JO@example.com mia@example.com sam@example.com tom@', memberships),
  ).toEqual({
    newEmails: ['sam@example.com'],
    existingEmails: ['jo@example.com', 'mia@example.com'],
    invalidEntries: ['tom@'],
  });
});

it('allows inviting an address that declined before', () => {
  const memberships = [buildMember('jo@example.com', 'declined')];
  expect(getIssueParams('jo@example.com', memberships)).toBeUndefined();
});

it('names the entry that is not an address', () => {
  expect(getIssueParams('jo@example.com, mia@example')).toEqual({
    messageKey: 'workspace.invite.invalid',
    count: 1,
    entries: '“mia@example”',
  });
});

it('refuses a list that adds nobody', () => {
  expect(getIssueParams('jo@example.com', [buildMember('jo@example.com')])).toEqual({
    messageKey: 'workspace.invite.allExisting',
    count: 1,
  });
});

it('refuses text of more than 100,000 characters, naming the limit', () => {
  expect(getIssueParams('a'.repeat(100001))).toEqual({
    messageKey: 'validation.tooLong',
    limit: 100000,
  });
});
