import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivationCodeSheet } from '../../components/admin/ActivationCodeSheet';
import { Banner, Button, ErrorBanner, QueryList, ScreenLayout } from '../../components/common';
import { UserRow } from '../../components/users/UserRow';
import { useDismissPasswordReset, usePasswordResetRequests } from '../../services/adminUsers';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

function RequestSheet({ user, onClose }: { user: Schema<'UserSummary'>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dismissal = useDismissPasswordReset(user.id);
  return (
    <ActivationCodeSheet user={user} onClose={onClose}>
      <ErrorBanner error={dismissal.error} />
      <Button
        variant="destructive"
        label={t('admin.resets.dismiss')}
        isPending={dismissal.isPending}
        onPress={() => dismissal.submit(undefined, { onSuccess: onClose })}
      />
    </ActivationCodeSheet>
  );
}

export function PasswordResetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const requests = usePasswordResetRequests();
  const [selectedUser, setSelectedUser] = useState<Schema<'UserSummary'> | null>(null);

  return (
    <ScreenLayout title={t('admin.resets.title')}>
      <QueryList
        query={requests}
        items={requests.data}
        getKey={request => request.user.id}
        header={
          !!requests.data?.length && (
            <Banner tone="blue" icon="shield-checkmark-outline" message={t('admin.resets.notice')} />
          )
        }
        renderItem={({ user, requestedAt }) => (
          <UserRow
            user={user}
            value={formatRelativeTime(requestedAt)}
            onPress={() => setSelectedUser(user)}
          />
        )}
        empty={{
          icon: 'checkmark-done',
          tone: 'green',
          title: t('admin.resets.empty'),
          message: t('admin.resets.emptyMessage'),
        }}
      />
      {selectedUser && <RequestSheet user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </ScreenLayout>
  );
}
