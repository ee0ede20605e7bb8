import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common';

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Approvals')}>
      {null}
    </ScreenLayout>
  );
}
