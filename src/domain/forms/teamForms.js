import { z } from 'zod';
import {
  membershipFieldsSchema,
  teamFieldsSchema,
  vehicleFieldsSchema,
} from '../../api/generated/schemas.js';
import { splitEmailList } from '../emailList.js';
import { listCurrentMembers } from '../members.js';

const MAX_EMAIL_LIST_LENGTH = 100000;
const MAX_NAMED_ENTRY_COUNT = 3;
const MAX_NAMED_ENTRY_LENGTH = 60;

const memberShape = { jobTitle: membershipFieldsSchema.shape.jobTitle, isManager: z.boolean() };

export const teamFormSchema = teamFieldsSchema.pick({ name: true, colour: true });

export const memberFormSchema = z.object(memberShape);

export const vehicleFormSchema = vehicleFieldsSchema.omit({ teamId: true });

/** The membership fields for the values of a member or invite form. */
export function getMembershipFields({ jobTitle, isManager }) {
  return { jobTitle, role: isManager ? 'manager' : 'crew' };
}

/**
 * Sorts the pasted `text` against the team's `memberships`. A declined address counts as new.
 *
 * @returns {{ newEmails: string[], existingEmails: string[], invalidEntries: string[] }}
 */
export function classifyEmailList(text, memberships) {
  const memberEmails = new Set(listCurrentMembers(memberships).map(member => member.inviteEmail));
  const result = { newEmails: [], existingEmails: [], invalidEntries: [] };
  for (const entry of text.length > MAX_EMAIL_LIST_LENGTH ? [] : splitEmailList(text)) {
    if (!membershipFieldsSchema.shape.inviteEmail.safeParse(entry).success) {
      result.invalidEntries.push(entry);
    } else if (memberEmails.has(entry)) {
      result.existingEmails.push(entry);
    } else {
      result.newEmails.push(entry);
    }
  }
  return result;
}

function quoteEntry(entry) {
  const isCut = entry.length > MAX_NAMED_ENTRY_LENGTH;
  return `“${entry.slice(0, MAX_NAMED_ENTRY_LENGTH)}${isCut ? '…' : ''}”`;
}

function findEmailListIssue(text, memberships) {
  if (text.length > MAX_EMAIL_LIST_LENGTH) {
    return { messageKey: 'validation.tooLong', limit: MAX_EMAIL_LIST_LENGTH };
  }
  const { newEmails, existingEmails, invalidEntries } = classifyEmailList(text, memberships);
  if (invalidEntries.length > 0) {
    const entries = invalidEntries.slice(0, MAX_NAMED_ENTRY_COUNT).map(quoteEntry).join(', ');
    return { messageKey: 'workspace.invite.invalid', count: invalidEntries.length, entries };
  }
  if (newEmails.length === 0) {
    return existingEmails.length > 0
      ? { messageKey: 'workspace.invite.allExisting', count: existingEmails.length }
      : { messageKey: 'validation.email' };
  }
  return null;
}

export function createInviteFormSchema(memberships) {
  const emailList = z.string().superRefine((text, context) => {
    const params = findEmailListIssue(text, memberships);
    if (params) {
      context.addIssue({ code: 'custom', params });
    }
  });
  return z.object({ emailList, ...memberShape });
}
