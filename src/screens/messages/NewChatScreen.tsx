import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  getNoMatchesStatus,
  ListRow,
  QueryList,
  ScreenLayout,
  SearchField,
} from '../../components/common';
import { useContacts } from '../../services/messages';
import { joinDetails } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useContacts(search);

  return (
    <ScreenLayout title={t('messages.newChat')}>
      <QueryList
        query={query}
        items={query.data}
        header={
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('messages.searchContacts')}
          />
        }
        getKey={user => user.id}
        renderItem={({ id, name, role, accountNo, classNames }) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinDetails(role === 'student' ? accountNo : t(`common.roles.${role}`), ...classNames)}
            onPress={() => navigation.dispatch(StackActions.replace('Chat', { userId: id }))}
          />
        )}
        empty={
          search
            ? getNoMatchesStatus()
            : {
                icon: 'people',
                tone: 'blue',
                title: t('messages.noContacts'),
                message: t('messages.noContactsMessage'),
              }
        }
      />
    </ScreenLayout>
  );
}
