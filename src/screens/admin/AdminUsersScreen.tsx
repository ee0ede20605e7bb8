import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountStatusBadge } from '../../components/admin/AccountStatusBadge';
import { ROLES } from '../../components/admin/fieldRules';
import { FilterChip } from '../../components/admin/FilterChip';
import { HorizontalStrip, IconButton, QueryList, ScreenLayout, SearchField } from '../../components/common';
import { UserRow } from '../../components/users/UserRow';
import { useAdminUsers } from '../../services/adminUsers';
import type { Schema } from '../../types/api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const STATUSES: Schema<'AccountStatus'>[] = ['active', 'notActivated', 'locked', 'disabled'];

export function AdminUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState<Schema<'Role'>>();
  const [status, setStatus] = useState<Schema<'AccountStatus'>>();
  const users = useAdminUsers({ search: useDebouncedValue(searchText.trim()), role, status });
  const addUser = (): void => navigation.navigate('AdminUserForm');

  const header = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('admin.searchUsers')} />
      <HorizontalStrip>
        <FilterChip
          title={t('admin.users.role')}
          allLabel={t('admin.users.allRoles')}
          options={ROLES.map(value => ({ value, label: t(`common.roles.${value}`) }))}
          value={role}
          onChange={setRole}
        />
        <FilterChip
          title={t('admin.users.status')}
          allLabel={t('admin.users.anyStatus')}
          options={STATUSES.map(value => ({ value, label: t(`admin.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </HorizontalStrip>
    </>
  );
  return (
    <ScreenLayout
      title={t('admin.users.title')}
      actions={<IconButton icon="person-add-outline" label={t('admin.users.add')} onPress={addUser} />}
    >
      <QueryList
        query={users}
        items={users.data}
        getKey={user => user.id}
        header={header}
        renderItem={user => (
          <UserRow
            user={user}
            trailing={user.status !== 'active' && <AccountStatusBadge status={user.status} />}
            onPress={() => navigation.navigate('AdminUserDetail', { userId: user.id })}
          />
        )}
        empty={{
          icon: 'search',
          tone: 'blue',
          title: t('common.noMatches'),
          message: t('admin.noMatchesMessage'),
          action: { label: t('admin.users.add'), icon: 'add', onPress: addUser },
        }}
      />
    </ScreenLayout>
  );
}
