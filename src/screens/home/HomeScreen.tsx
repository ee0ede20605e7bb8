import type { ReactElement } from 'react';
import { ScreenLayout } from '../../components/common';
import { useAccount } from '../../services/account';

export function HomeScreen(): ReactElement {
  return (
    <ScreenLayout variant="tab" title={useAccount().user.name}>
      {null}
    </ScreenLayout>
  );
}
