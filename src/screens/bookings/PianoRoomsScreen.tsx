import type { ReactElement } from 'react';
import { RoomBrowser } from '../../components/bookings/RoomBrowser';

export function PianoRoomsScreen(): ReactElement {
  return <RoomBrowser kind="piano" />;
}
