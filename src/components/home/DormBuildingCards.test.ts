import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { pressControl, renderApp } from '../../../test/renderApp';

const LAST_NIGHT_TOTALS = { checkedIn: 37, absent: 3, leave: 0, pending: 0, notRequired: 0 };

function renderManagerHome(time) {
  const server = createFakeServer({ time: `2027-03-01T${time}+08:00` });
  server.createDorm([server.createUser('student', { name: 'Lin Yue' })]);
  server.homeSections.push((_, home) => {
    home.staff.dormBuildings = server.listDormBuildings();
    home.staff.dormBuildings.items[0].lastNightTotals = LAST_NIGHT_TOTALS;
  });
  return renderApp(server, server.createUser('dormManager'));
}

test("shows last night's totals before check-in opens", async () => {
  await renderManagerHome('10:00');
  expect(await screen.findByLabelText('Absent: 3')).toBeOnTheScreen();
});

test("links to tonight's roster before check-in opens", async () => {
  await renderManagerHome('10:00');
  await pressControl(/Tonight/);
  expect(await screen.findByText('Lin Yue')).toBeOnTheScreen();
});

test("shows tonight's totals once check-in has opened", async () => {
  await renderManagerHome('20:00');
  expect(await screen.findByLabelText('Not yet: 1')).toBeOnTheScreen();
});
