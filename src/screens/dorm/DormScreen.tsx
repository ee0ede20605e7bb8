import type { ReactElement } from 'react';
import { ResidentView } from '../../components/dorm/ResidentView';
import { StaffRoster } from '../../components/dorm/StaffRoster';
import { useAccount } from '../../services/account';

export function DormScreen(): ReactElement {
  return useAccount().user.role === 'student' ? <ResidentView /> : <StaffRoster />;
}
