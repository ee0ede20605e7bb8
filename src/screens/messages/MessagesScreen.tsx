import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout variant="tab" title={t('common.tabs.Messages')}>
      {null}
    </ScreenLayout>
  );
}
