import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/common';
import { OwnLocationList } from '../../components/locate/OwnLocationList';
import { StudentSearchList } from '../../components/locate/StudentSearchList';
import { useAccount } from '../../services/account';

export function LocateScreen(): ReactElement {
  const { t } = useTranslation();
  const isStudent = useAccount().user.role === 'student';
  return (
    <ScreenLayout title={t('locate.title')}>
      {isStudent ? <OwnLocationList /> : <StudentSearchList />}
    </ScreenLayout>
  );
}
