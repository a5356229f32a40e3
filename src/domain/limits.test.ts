import openApiDocument from '../../server/openapi.json';
import * as limits from './limits';

it.each([
  ['MIN_QUESTION_COUNT', 'SessionRequest', 'requestedCount', 'minimum'],
  ['MAX_QUESTION_COUNT', 'SessionRequest', 'requestedCount', 'maximum'],
  ['MIN_PASSWORD_LENGTH', 'NewCredentials', 'password', 'minLength'],
  ['MAX_PASSWORD_LENGTH', 'NewCredentials', 'password', 'maxLength'],
  ['MAX_DAILY_GOAL', 'Preferences', 'dailyGoal', 'maximum'],
  ['MAX_REPORT_COMMENT_LENGTH', 'ReportRequest', 'comment', 'maxLength'],
  ['MAX_ANSWER_BATCH_SIZE', 'AnswerBatchRequest', 'answers', 'maxItems'],
  ['MAX_RESET_ID_COUNT', 'HistoryResetRequest', 'sessionIds', 'maxItems'],
])(
  'keeps %s equal to the limit of %s.%s',
  (limitName, schemaName, fieldName, keyword) => {
    const field =
      openApiDocument.components.schemas[schemaName].properties[fieldName];
    const nonNullField = field.anyOf?.[0] ?? field;

    expect(nonNullField).toHaveProperty(keyword, limits[limitName]);
  },
);
