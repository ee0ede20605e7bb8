import type { ReactElement } from 'react';
import { RoomBrowser } from '../../components/bookings/RoomBrowser';

export function LabsScreen(): ReactElement {
  return <RoomBrowser kind="lab" />;
}
