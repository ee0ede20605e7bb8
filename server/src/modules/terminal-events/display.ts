import { eq } from 'drizzle-orm';
import type { TerminalContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { getRoomStatus } from '../bookings/queries.ts';
import { rooms } from '../bookings/tables.ts';
import { dormBuildings } from '../dorm/tables.ts';
import { toSchoolView } from '../schools/view.ts';
import type { TerminalDisplay } from './scan-schemas.ts';

/** Returns what the terminal's screen shows. It names no user. */
export async function getTerminalDisplay(context: TerminalContext): Promise<TerminalDisplay> {
  const { db, terminal } = context;
  const display = {
    school: toSchoolView(context.school, context.now),
    roomKind: null,
    roomStatus: null,
    lastCheckInAt: terminal.lastCheckInAt,
  };

  if (terminal.roomId) {
    const room = getOnlyRow(await db.select().from(rooms).where(eq(rooms.id, terminal.roomId)));
    const roomStatus = await getRoomStatus(context, room.id);
    return { ...display, purpose: 'room', title: room.name, roomKind: room.kind, roomStatus };
  }
  if (terminal.dormBuildingId) {
    const rows = await db.select().from(dormBuildings).where(eq(dormBuildings.id, terminal.dormBuildingId));
    return { ...display, purpose: 'dorm', title: getOnlyRow(rows).name };
  }
  if (terminal.merchantName) return { ...display, purpose: 'payment', title: terminal.merchantName };
  return { ...display, purpose: 'unassigned', title: terminal.name };
}
