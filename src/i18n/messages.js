import { i18n } from './i18n.js';

/** The user's wording for a thrown error, chosen by its `code`. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.UNKNOWN'], { limit: error.limit });
}

/**
 * The user's wording for a zod issue. A custom issue names its string in `params.messageKey`; its
 * other `params` are interpolated.
 */
export function getIssueMessage(issue) {
  if (issue.params?.messageKey) {
    return i18n.t(issue.params.messageKey, issue.params);
  }
  if (issue.input === undefined || issue.input === null || String(issue.input).trim() === '') {
    return i18n.t('validation.required');
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return i18n.t('validation.tooLong', { limit: issue.maximum });
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return i18n.t('validation.tooShort', { limit: issue.minimum });
  }
  return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
}
