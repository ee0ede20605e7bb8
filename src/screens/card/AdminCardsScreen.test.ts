import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { pressControl, renderApp } from '../../../test/renderApp';

test("exports the chosen month's merchant totals", async () => {
  const server = createFakeServer();
  const exportTotals = jest.fn(() => ({}));
  server.route('GET', '/card/merchant-totals', exportTotals);
  const device = await renderApp(server, server.createUser('admin'), 'admin-cards');
  await pressControl(/Daily totals by merchant/);
  fireEvent(await screen.findByLabelText('Month'), 'valueChange', '2026-12');

  await pressControl('Export');

  await waitFor(() => expect(device.fileViewer.share).toHaveBeenCalled());
  expect(exportTotals.mock.calls[0][0].query).toEqual({ month: '2026-12', language: 'en' });
});
