export const MIN_QUESTION_COUNT = 1;
export const MAX_QUESTION_COUNT = 100;
export const DEFAULT_QUESTION_COUNT = 20;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;
export const RESET_CODE_LENGTH = 6;

export const MAX_DAILY_GOAL = 200;
export const MAX_REPORT_COMMENT_LENGTH = 1000;
export const MAX_DURATION_MS = 3_600_000;

export const MIN_RANKED_ANSWER_COUNT = 50;
export const MIN_RELIABLE_PEER_COUNT = 10;

export const MAX_ANSWER_BATCH_SIZE = 500;
export const MAX_RESET_ID_COUNT = 5000;

/** The API refuses times outside the years 1970 to 2199. */
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2199-12-31';
