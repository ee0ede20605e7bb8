import { buildTerminalInput, listLocations } from './terminalFormValues';

const options = {
  zones: [],
  rooms: [
    { id: 'p1', name: 'P1', terminalId: 'door' },
    { id: 'p2', name: 'P2', terminalId: null },
  ],
  dormBuildings: [{ id: 'maple', name: 'Maple Hall' }],
};
const values = { name: 'Entrance', zoneId: 'zone', locationId: 'maple', merchantName: 'Store' };

test("lists a terminal's own room but not another terminal's", () => {
  expect(listLocations(options, 'doorLock', 'door')).toMatchObject([{ id: 'p1' }, { id: 'p2' }]);
  expect(listLocations(options, 'doorLock', 'other')).toMatchObject([{ id: 'p2' }]);
});

test.each([
  ['reader', { dormBuildingId: 'maple' }],
  ['posMachine', { merchantName: 'Store' }],
  ['doorLock', {}],
])('sends only the fields that apply to a %s', (type, expectedFields) => {
  expect(buildTerminalInput({ ...values, type }, options)).toEqual({
    name: 'Entrance',
    zoneId: 'zone',
    type,
    ...expectedFields,
  });
});
