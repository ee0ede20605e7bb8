import { expect, test } from './support/fixtures';

test('dragging along the scale sets the temperature', async ({ campus, openApp }) => {
  const page = await openApp(campus.student, '/health-check-in');
  const start = await page.getByText('35.0', { exact: true }).boundingBox();
  const end = await page.getByText('42.0', { exact: true }).boundingBox();
  const trackY = start.y - 16;

  await page.mouse.move(start.x + 20, trackY);
  await page.mouse.down();
  await page.mouse.move((start.x + end.x + end.width) / 2, trackY, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByLabel('Temperature')).toHaveValue('38.5');
});

test("a teacher exports the class's check-ins", async ({ campus, openApp }) => {
  const page = await openApp(campus.teacher, '/class-health');
  await expect(page.getByText('0 of 2 today')).toBeVisible();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).click();

  expect((await downloadEvent).suggestedFilename()).toBe('Class 10A Health check-in 2027-03-01.xlsx');
});
