import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UserForm } from '../../components/admin/UserForm';
import { QueryFallback, ScreenContent, ScreenLayout } from '../../components/common';
import { useAdminUser } from '../../services/adminUsers';

function UserEditor({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const user = useAdminUser(userId);
  if (user.data) return <UserForm user={user.data} />;
  return (
    <ScreenLayout title={t('admin.users.edit')}>
      <ScreenContent>
        <QueryFallback query={user} skeleton="rows" />
      </ScreenContent>
    </ScreenLayout>
  );
}

export function AdminUserFormScreen({
  route,
}: StaticScreenProps<{ userId?: string } | undefined>): ReactElement {
  return route.params?.userId ? <UserEditor userId={route.params.userId} /> : <UserForm />;
}
