import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture(requestOverrides = {}) {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Lin Yue' });
  const teacher = server.createUser('teacher', { name: 'Zhang Hui' });
  const request = server.createOaRequest(student, requestOverrides);
  const openRequest = user => renderApp(server, user, `oa-request-detail?requestId=${request.id}`);
  return { server, student, teacher, request, openRequest };
}

/** Presses a footer button, then the button of the same name in its confirmation. */
async function pressAndConfirm(label, confirmationTitle) {
  await pressControl(label);
  await screen.findByText(confirmationTitle);
  await pressControl(label);
}

test('opens from the list of requests', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'oa-requests');
  await pressControl(/Family wedding/);
  expect(await screen.findByText('Once approved, 1 dorm night is marked as on leave.')).toBeOnTheScreen();
});

test('shows who rejected the request and why', async () => {
  const { server, student, teacher, request, openRequest } = createFixture();
  server.decideOaRequest(teacher, request.id, { decision: 'rejected', comment: 'Exam day' });
  await openRequest(student);
  await screen.findByText('Rejected by Zhang Hui');
  expect(screen.getByText('“Exam day”')).toBeOnTheScreen();
});

test('withdraws a pending request', async () => {
  const { student, openRequest } = createFixture();
  await openRequest(student);
  await pressAndConfirm('Withdraw request', 'Withdraw this request?');
  expect(await screen.findAllByText('Withdrawn')).not.toHaveLength(0);
});

test('cancels approved leave before it starts', async () => {
  const { student, openRequest } = createFixture({ status: 'approved' });
  await openRequest(student);
  await pressAndConfirm('Cancel leave', 'Cancel this leave?');
  expect(await screen.findAllByText('Cancelled')).not.toHaveLength(0);
});

test('ends leave that is in progress', async () => {
  const { server, student, openRequest } = createFixture({ status: 'approved' });
  server.setTime('2027-03-01T21:00+08:00');
  await openRequest(student);
  await pressAndConfirm('End leave now', 'End this leave now?');
  expect(await screen.findByText('Ended early')).toBeOnTheScreen();
});

test('lets an approver approve with a comment', async () => {
  const { teacher, openRequest } = createFixture();
  await openRequest(teacher);
  await pressControl('Approve');
  await fillField('Comment (optional)', 'Enjoy it');
  await pressControl('Approve');
  expect(await screen.findByText('“Enjoy it”')).toBeOnTheScreen();
});

test('tells an approver when the request was withdrawn meanwhile', async () => {
  const { teacher, request, openRequest } = createFixture();
  await openRequest(teacher);
  await pressControl('Approve');
  await screen.findByLabelText('Comment (optional)');
  request.status = 'withdrawn';
  await pressControl('Approve');
  expect(await screen.findByText('This has already been decided.')).toBeOnTheScreen();
});

test('asks an approver for a comment before rejecting', async () => {
  const { teacher, openRequest } = createFixture();
  await openRequest(teacher);
  await pressControl('Reject');
  await pressControl('Reject request');
  expect(await screen.findByText('Say why you are rejecting it.')).toBeOnTheScreen();
});

test('rejects the step that was on screen when the sheet opened', async () => {
  const { server, teacher, request, openRequest } = createFixture();
  const decideApproval = jest.fn();
  server.route('POST', '/approvals/decision', ({ body }) => decideApproval(body.stepIndex));
  await openRequest(teacher);
  await pressControl('Reject');
  await fillField('Comment', 'Exam day');

  const nextStepRequest = { ...server.toOaRequest(teacher, request), currentStepIndex: 1, reason: 'Updated' };
  server.route('GET', '/oa/requests/:id', () => nextStepRequest);
  server.publishChange(teacher.id, 'oa');
  await screen.findByText('Updated');
  await pressControl('Reject request');

  await waitFor(() => expect(decideApproval).toHaveBeenCalledWith(0));
});
