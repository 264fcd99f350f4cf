export const DELETED_MEMBER_NAME = 'Former member';
export const REDACTED_TEXT = '[removed]';
