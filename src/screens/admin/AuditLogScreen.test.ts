import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { pressControl, renderApp } from '../../../test/renderApp';

const LOOKUP = { action: 'locationViewed', subjectName: 'Chen Wei', details: { reason: 'missingFromClass' } };
const OLD_CHANGE = { action: 'userDisabled', subjectName: 'Peter Novak', at: '2027-01-05T01:00:00.000Z' };

async function openAuditLog(...entries) {
  const server = createFakeServer();
  entries.forEach(server.createAuditEntry);
  await renderApp(server, server.createUser('admin'), 'audit-log');
}

async function waitForOnlyLookup() {
  await waitFor(() => {
    expect(screen.getByText(/Chen Wei/)).toBeOnTheScreen();
    expect(screen.queryByText(/Peter Novak/)).toBeNull();
  });
}

test.each([
  [LOOKUP, 'Chen Wei · Missing from class By Gao Lan'],
  [
    {
      action: 'userRoleChanged',
      subjectName: 'Sun Rui',
      details: { previousRole: 'teacher', role: 'admin' },
    },
    'Sun Rui · Teacher → Administrator By Gao Lan',
  ],
  [
    { action: 'userUpdated', subjectName: 'Lin Yue', details: { changedFields: 'accountNo,phone' } },
    'Lin Yue · ID, phone number By Gao Lan',
  ],
  [
    { action: 'cardToppedUp', subjectName: 'Lin Yue', details: { amountCents: 20000, note: null } },
    'Lin Yue · +¥200.00 By Gao Lan',
  ],
  [
    { action: 'cardNumberReplaced', subjectName: 'Lin Yue', details: { cardNoSuffix: '7788' } },
    'Lin Yue · Card ending in 7788 By Gao Lan',
  ],
  [
    { action: 'zoneCreated', subjectName: 'Roof', details: { building: 'Science', restriction: 'always' } },
    'Roof · Always restricted · Science By Gao Lan',
  ],
  [
    {
      action: 'zoneUpdated',
      subjectName: 'Pool',
      details: { restriction: 'daily', startMinute: 0, endMinute: 360 },
    },
    'Pool · Restricted 00:00 – 06:00 By Gao Lan',
  ],
  [
    { action: 'classUpdated', subjectName: 'Class 10A', details: { grade: 11 } },
    'Class 10A · Grade 11 By Gao Lan',
  ],
  [
    { action: 'roomUpdated', subjectName: 'Physics Lab', details: { capacity: 24 } },
    'Physics Lab · For 24 people By Gao Lan',
  ],
  [
    { action: 'schoolCreated', subjectName: 'Hillside', actorName: null },
    'Hillside From the server’s command line',
  ],
])('describes $action', async (entry, expectedText) => {
  await openAuditLog(entry);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('filters location lookups', async () => {
  await openAuditLog(LOOKUP, OLD_CHANGE);
  await pressControl('Lookups');

  await waitForOnlyLookup();
});

test('filters by date', async () => {
  await openAuditLog(LOOKUP, OLD_CHANGE);
  await pressControl('Any date');
  await pressControl('Show these dates');

  await waitForOnlyLookup();
});
