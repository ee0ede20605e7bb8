import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { PDF_CONTENT, uploadFile } from '../../../test/support/uploads.ts';
import { buildSpreadsheet, XLSX_MEDIA_TYPE } from '../../utils/spreadsheet.ts';
import { MAX_FILE_BYTES } from './schemas.ts';
import { attachFiles, readFile } from './service.ts';
import { files } from './tables.ts';

const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

async function createFixture() {
  const school = await createTestSchool();
  const user = await school.createUser('teacher');
  const countFiles = () => db.$count(files, eq(files.schoolId, school.id));
  return { school, user, countFiles };
}

/** 40 × 20 pixels, with EXIF data that rotates it by 90°. */
function createPhoto() {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 13/1 49/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function readUploadedPhotoMetadata() {
  const { school, user } = await createFixture();
  const { body } = await uploadFile(user, 'photo.jpg', await createPhoto());
  return sharp((await readFile(school.getContext(), body.id)).content).metadata();
}

test('removes the EXIF data of an image', async () => {
  expect((await sharp(await createPhoto()).metadata()).exif).toBeDefined();
  expect((await readUploadedPhotoMetadata()).exif).toBeUndefined();
});

test('keeps a rotated photo upright', async () => {
  expect(await readUploadedPhotoMetadata()).toMatchObject({ width: 20, height: 40 });
});

test('accepts a spreadsheet', async () => {
  const { user } = await createFixture();
  const { content } = await buildSpreadsheet('marks', [{ name: 'Marks', headers: ['Name'], rows: [] }]);
  expect((await uploadFile(user, 'marks.xlsx', content)).body.mediaType).toBe(XLSX_MEDIA_TYPE);
});

test('accepts a Word 97 document', async () => {
  const { user } = await createFixture();
  const content = Buffer.concat([
    COMPOUND_FILE_SIGNATURE,
    Buffer.alloc(1016),
    Buffer.from('WordDocument', 'utf16le'),
  ]);
  expect((await uploadFile(user, 'letter.doc', content)).body.mediaType).toBe('application/msword');
});

test.each([
  ['an empty body', Buffer.alloc(0)],
  ['HTML', Buffer.from('<html><body>Timetable</body></html>')],
  ['a truncated archive', Buffer.from('504b0304140000', 'hex')],
  ['a truncated image', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['a compound file that is not a document', Buffer.concat([COMPOUND_FILE_SIGNATURE, Buffer.alloc(1016)])],
])('refuses %s named as a PDF', async (_description, content) => {
  const { user } = await createFixture();
  expect((await uploadFile(user, 'timetable.pdf', content)).body.code).toBe('FILE_TYPE_UNSUPPORTED');
});

test.each([
  ['timetable.html', 'timetable.pdf'],
  ['Term 1.2', 'Term 1.2.pdf'],
  ['2026/27 timetable.pdf', '2026_27 timetable.pdf'],
])('stores a PDF named %s as %s', async (name, expectedName) => {
  const { user } = await createFixture();
  expect((await uploadFile(user, name)).body.name).toBe(expectedName);
});

test.each([
  [MAX_FILE_BYTES, 201],
  [MAX_FILE_BYTES + 1, 413],
])('answers an upload of %i bytes with %i', async (sizeBytes, expectedStatus) => {
  const { user } = await createFixture();
  const content = Buffer.concat([PDF_CONTENT], sizeBytes);
  expect((await uploadFile(user, 'large.pdf', content)).status).toBe(expectedStatus);
});

test("refuses to attach another user's upload", async () => {
  const { school, user } = await createFixture();
  const { body } = await uploadFile(user);
  const context = { ...school.getContext(), actor: await school.createUser('teacher') };
  await expect(attachFiles(context, [body.id])).rejects.toMatchObject({ code: 'FILE_NOT_ATTACHABLE' });
});

test.each([
  ['2027-03-02T08:59+08:00', 1],
  ['2027-03-02T09:01+08:00', 0],
])('at %s keeps %i unattached uploads of the previous morning', async (time, expectedCount) => {
  const { school, user, countFiles } = await createFixture();
  await uploadFile(user);
  school.setTime(time);
  await school.runJobs();
  expect(await countFiles()).toBe(expectedCount);
});

test('does not purge an attached upload', async () => {
  const { school, user, countFiles } = await createFixture();
  await attachFiles({ ...school.getContext(), actor: user }, [(await uploadFile(user)).body.id]);
  school.setTime('2027-04-01T09:00+08:00');
  await school.runJobs();
  expect(await countFiles()).toBe(1);
});
