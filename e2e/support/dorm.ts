/** Starts night check-in for Maple Hall on the campus's first day. */
export async function startNightCheckIn(campus, signInToApi) {
  const admin = await signInToApi(campus.admin);
  await admin.put(`/dorm/buildings/${campus.dorm.building.id}`, {
    name: 'Maple Hall',
    checkInStartDate: '2027-03-01',
    managerIds: [campus.dormManager.id],
  });
}
