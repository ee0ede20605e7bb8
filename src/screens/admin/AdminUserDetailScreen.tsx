import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountStatusBadge } from '../../components/admin/AccountStatusBadge';
import { ActivationCodeSheet } from '../../components/admin/ActivationCodeSheet';
import { NoShowSection } from '../../components/admin/NoShowSection';
import {
  Banner,
  Button,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  QueryContent,
  ScreenLayout,
  SectionHeader,
  Text,
} from '../../components/common';
import { ProfileCard } from '../../components/users/ProfileCard';
import { useAdminUser, useUserAction } from '../../services/adminUsers';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

type UserDetail = Schema<'AdminUserDetail'>;
type UserAction = 'disable' | 'enable' | 'unlock';
type SheetName = UserAction | 'activationCode';

function UserActionSheet(props: { user: UserDetail; action: UserAction; onClose(): void }): ReactElement {
  const { user, action, onClose } = props;
  const { t } = useTranslation();
  const mutation = useUserAction(user.id, action);
  return (
    <ConfirmSheet
      title={t(`admin.users.${action}.title`, { name: user.name })}
      message={t(`admin.users.${action}.message`)}
      confirmLabel={t(`admin.users.${action}.label`)}
      isDestructive={action === 'disable'}
      mutation={mutation}
      onConfirm={() => mutation.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function SignInSection({
  user,
  openSheet,
}: {
  user: UserDetail;
  openSheet(name: SheetName): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateTime } = useFormatters();
  const { lockedUntil, activationCodeExpiresAt, passwordResetRequestedAt } = user;
  const codePurpose =
    user.status === 'notActivated' ? t('admin.code.forFirstPassword') : t('admin.code.forNewPassword');
  return (
    <>
      {passwordResetRequestedAt && (
        <Banner
          tone="amber"
          icon="help-circle-outline"
          message={t('admin.users.resetRequested', { time: formatDateTime(passwordResetRequestedAt) })}
        />
      )}
      <SectionHeader title={t('admin.users.signIn')} />
      <ListGroup>
        <ListRow
          icon="key"
          tone="amber"
          title={t('admin.code.open')}
          subtitle={
            activationCodeExpiresAt
              ? t('admin.code.unused', { date: formatDate(activationCodeExpiresAt) })
              : codePurpose
          }
          onPress={() => openSheet('activationCode')}
        />
        {lockedUntil && (
          <ListRow
            icon="lock-open"
            tone="red"
            title={t('admin.users.unlock.label')}
            subtitle={t('admin.users.lockedUntil', { time: formatTime(lockedUntil) })}
            onPress={() => openSheet('unlock')}
          />
        )}
      </ListGroup>
    </>
  );
}

function UserDetails({
  user,
  openSheet,
}: {
  user: UserDetail;
  openSheet(name: SheetName): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ProfileCard user={user}>
        {user.status !== 'active' && <AccountStatusBadge status={user.status} />}
      </ProfileCard>
      {user.status === 'disabled' ? (
        <>
          <Banner tone="neutral" icon="ban-outline" message={t('admin.users.disabledNotice')} />
          <Button label={t('admin.users.enable.label')} onPress={() => openSheet('enable')} />
        </>
      ) : (
        <>
          <SignInSection user={user} openSheet={openSheet} />
          {user.role === 'student' && <NoShowSection userId={user.id} />}
          <Button
            variant="destructive"
            label={t('admin.users.disable.label')}
            disabled={user.isLastAdmin}
            onPress={() => openSheet('disable')}
          />
          {user.isLastAdmin && (
            <Text variant="caption" color="muted" centered>
              {t('admin.errors.LAST_ADMIN')}
            </Text>
          )}
        </>
      )}
    </>
  );
}

export function AdminUserDetailScreen({ route }: StaticScreenProps<{ userId: string }>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAdminUser(userId);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('AdminUserForm', { userId })}
    />
  );

  return (
    <ScreenLayout title={t('admin.users.detailTitle')} actions={query.data && editButton}>
      <QueryContent query={query} skeleton="rows">
        {user => <UserDetails user={user} openSheet={setSheetName} />}
      </QueryContent>
      {query.data && sheetName === 'activationCode' && (
        <ActivationCodeSheet user={query.data} onClose={closeSheet} />
      )}
      {query.data && sheetName && sheetName !== 'activationCode' && (
        <UserActionSheet user={query.data} action={sheetName} onClose={closeSheet} />
      )}
    </ScreenLayout>
  );
}
