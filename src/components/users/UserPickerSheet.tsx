import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsers, type UserFilter } from '../../services/users';
import type { Schema } from '../../types/api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { getNoMatchesStatus, QueryList, SearchField, Sheet } from '../common';
import { UserRow } from './UserRow';

interface UserPickerSheetProps extends Omit<UserFilter, 'search'> {
  title: string;
  onSelect(user: Schema<'UserSummary'>): void;
  onClose(): void;
}

/** Searches the users that the caller may see, picks one, then closes. */
export function UserPickerSheet({ title, onSelect, onClose, ...filter }: UserPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const users = useUsers({ ...filter, search });
  const selectUser = (user: Schema<'UserSummary'>): void => {
    onClose();
    onSelect(user);
  };

  return (
    <Sheet title={title} onClose={onClose} containsList>
      <QueryList
        query={users}
        items={users.data}
        getKey={user => user.id}
        header={
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('admin.searchUsers')} />
        }
        renderItem={user => <UserRow user={user} onPress={() => selectUser(user)} />}
        empty={
          search
            ? getNoMatchesStatus()
            : {
                icon: 'people',
                tone: 'blue',
                title: t('admin.noUsersToPick'),
                message: t('admin.noUsersToPickMessage'),
              }
        }
      />
    </Sheet>
  );
}
