import openApiDocument from '../../server/openapi.json';
import { getNotificationTarget } from './notificationTargets';

test('every notification kind opens a screen', () => {
  const kinds = openApiDocument.components.schemas.NotificationKind.enum;
  const kindsWithoutTarget = kinds.filter(
    kind => !getNotificationTarget({ kind, subjectId: 'id', params: {} }),
  );
  expect(kindsWithoutTarget).toEqual([]);
});
