// How long the server keeps each kind of data. docs/privacy.md states the same periods.

export const CODE_LIFETIME_MINUTES = 15;
export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
export const REFRESH_TOKEN_LIFETIME_DAYS = 180;
export const PURGE_DELAY_DAYS = 14;
export const UNVERIFIED_ACCOUNT_RETENTION_DAYS = 7;
export const DELETED_BLOCK_RETENTION_DAYS = 30;
export const QUEUED_MAIL_RETENTION_DAYS = 7;
