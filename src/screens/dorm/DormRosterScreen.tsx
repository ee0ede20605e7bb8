import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StaffRoster, type RosterParams } from '../../components/dorm/StaffRoster';

export function DormRosterScreen({
  route: { params },
}: StaticScreenProps<RosterParams | undefined>): ReactElement {
  // The key starts afresh when a notification opens the visible screen with other params.
  return <StaffRoster key={`${params?.buildingId} ${params?.date}`} initialParams={params} />;
}
