import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountStatusBadge } from '../../components/admin/AccountStatusBadge';
import { ClassSummaryCard } from '../../components/admin/ClassSummaryCard';
import {
  Button,
  ConfirmSheet,
  ErrorBanner,
  IconButton,
  QueryFallback,
  QueryList,
  ScreenContent,
  ScreenLayout,
  SegmentedControl,
  showToast,
} from '../../components/common';
import { UserPickerSheet } from '../../components/users/UserPickerSheet';
import { UserRow } from '../../components/users/UserRow';
import { useAddClassMember, useClassDetail, useRemoveClassMember } from '../../services/adminClasses';
import { useAdminUsers } from '../../services/adminUsers';
import type { Schema } from '../../types/api';

const MEMBER_ROLES = ['student', 'teacher'] as const;

type MemberRole = (typeof MEMBER_ROLES)[number];
type User = Schema<'UserSummary'>;

function RemoveMemberSheet({
  classId,
  user,
  onClose,
}: {
  classId: string;
  user: User;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveClassMember(classId, user.id);
  return (
    <ConfirmSheet
      title={t('admin.classes.removeTitle', { name: user.name })}
      message={t('admin.classes.removeMessage')}
      confirmLabel={t('admin.classes.confirmRemove')}
      isDestructive
      mutation={removal}
      onConfirm={() => removal.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function AddMemberButton({ classId, role }: { classId: string; role: MemberRole }): ReactElement {
  const { t } = useTranslation();
  const addition = useAddClassMember(classId);
  const [isPicking, setIsPicking] = useState(false);
  const label = t(`admin.classes.members.${role}.add`);
  const addMember = ({ id, name }: User): void => {
    addition.submit(id, { onSuccess: () => showToast(t('admin.classes.added', { name })) });
  };
  return (
    <>
      <ErrorBanner error={addition.error} />
      <Button icon="add" label={label} isPending={addition.isPending} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <UserPickerSheet title={label} role={role} onSelect={addMember} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}

export function AdminClassDetailScreen({ route }: StaticScreenProps<{ classId: string }>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [role, setRole] = useState<MemberRole>('student');
  const [removedUser, setRemovedUser] = useState<User | null>(null);
  const detail = useClassDetail(classId);
  const members = useAdminUsers({ classId, role });

  if (!detail.data) {
    return (
      <ScreenLayout title={t('admin.classes.detailTitle')}>
        <ScreenContent>
          <QueryFallback query={detail} skeleton="rows" />
        </ScreenContent>
      </ScreenLayout>
    );
  }

  const header = (
    <>
      <ClassSummaryCard schoolClass={detail.data} />
      <SegmentedControl
        options={MEMBER_ROLES.map(value => ({ value, label: t(`admin.classes.members.${value}.title`) }))}
        value={role}
        onChange={setRole}
      />
    </>
  );
  return (
    <ScreenLayout
      title={t('admin.classes.detailTitle')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('AdminClassForm', { classId })}
        />
      }
      footer={<AddMemberButton classId={classId} role={role} />}
    >
      <QueryList
        query={members}
        items={members.data}
        getKey={user => user.id}
        header={header}
        renderItem={user => (
          <UserRow
            user={user}
            subtitle={user.accountNo}
            trailing={user.status !== 'active' && <AccountStatusBadge status={user.status} />}
            action={
              <IconButton
                icon="remove-circle-outline"
                color="muted"
                label={t('admin.classes.remove', { name: user.name })}
                onPress={() => setRemovedUser(user)}
              />
            }
            onPress={() => navigation.navigate('AdminUserDetail', { userId: user.id })}
          />
        )}
        empty={{
          icon: 'people',
          tone: 'violet',
          title: t(`admin.classes.members.${role}.empty`),
          message: t(`admin.classes.members.${role}.emptyMessage`),
        }}
      />
      {removedUser && (
        <RemoveMemberSheet classId={classId} user={removedUser} onClose={() => setRemovedUser(null)} />
      )}
    </ScreenLayout>
  );
}
