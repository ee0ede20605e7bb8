/** Presses "Choose file" on the roster import screen and answers the file chooser. */
export async function chooseRosterFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (another )?file$/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** `学号,姓名,角色` and `1,陈雨,学生` in GB18030. */
export const GB18030_ROSTER = Buffer.from('d1a7bac52cd0d5c3fb2cbdc7c9ab0a312cb3c2d3ea2cd1a7c9fa', 'hex');
