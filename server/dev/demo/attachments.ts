import sharp from 'sharp';
import { buildSpreadsheet } from '../../src/utils/spreadsheet.ts';

export interface DemoAttachment {
  name: string;
  content: Buffer;
}

const SEAT_COLORS = ['#34d399', '#60a5fa', '#a78bfa'];

/** A hall with a stage and three blocks of desks. */
function drawSeatingPlan(): Promise<Buffer> {
  const desks = SEAT_COLORS.flatMap((color, blockIndex) =>
    Array.from({ length: 20 }, (_, deskIndex) => {
      const x = 80 + blockIndex * 370 + (deskIndex % 4) * 78;
      const y = 210 + Math.floor(deskIndex / 4) * 84;
      return `<rect x="${x}" y="${y}" width="62" height="52" rx="10" fill="${color}"/>`;
    }),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="675">
    <rect width="1200" height="675" fill="#eef0f4"/>
    <rect x="350" y="60" width="500" height="90" rx="18" fill="#5b6472"/>${desks.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function buildDemoAttachments(): Promise<DemoAttachment[]> {
  const timetable = await buildSpreadsheet('考试安排 Timetable', [
    {
      name: 'Timetable',
      headers: ['Day', 'Time', 'Subject', 'Room'],
      rows: [
        ['Monday', '09:00', 'Chinese', 'Main hall'],
        ['Tuesday', '09:00', 'Mathematics', 'Main hall'],
        ['Wednesday', '09:00', 'English', 'Main hall'],
        ['Thursday', '14:00', 'Physics', 'Science Building'],
        ['Friday', '09:00', 'Chemistry', 'Science Building'],
      ],
    },
  ]);
  return [{ name: 'Seating plan.png', content: await drawSeatingPlan() }, timetable];
}
