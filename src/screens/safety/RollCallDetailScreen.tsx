import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StaffRollCall } from '../../components/roll-calls/StaffRollCall';
import { StudentRollCall } from '../../components/roll-calls/StudentRollCall';
import { useAccount } from '../../services/account';

export function RollCallDetailScreen({ route }: StaticScreenProps<{ rollCallId: string }>): ReactElement {
  const { rollCallId } = route.params;
  const Content = useAccount().user.role === 'student' ? StudentRollCall : StaffRollCall;
  return <Content key={rollCallId} rollCallId={rollCallId} />;
}
