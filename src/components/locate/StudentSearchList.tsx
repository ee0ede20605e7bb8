import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useLocatableStudents } from '../../services/locate';
import type { Schema } from '../../types/api';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { QueryList, SearchField, Sheet } from '../common';
import { UserRow } from '../users/UserRow';
import { LookupReasonForm } from './LookupReasonForm';
import { UserHeading } from './UserHeading';

export function StudentSearchList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useAccount().user.role === 'admin' ? 'school' : 'ownClasses';
  const [searchText, setSearchText] = useState('');
  const [selectedStudent, setSelectedStudent] = useState<Schema<'UserSummary'> | null>(null);
  const search = useDebouncedValue(searchText.trim());
  const query = useLocatableStudents(search);

  const openResult = (userId: string, reason: Schema<'LookupReason'>): void => {
    setSelectedStudent(null);
    navigation.navigate('LocateResult', { userId, reason });
  };

  return (
    <>
      <QueryList
        query={query}
        items={query.data}
        header={
          <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('locate.search')} />
        }
        empty={{
          icon: search ? 'search' : 'people',
          tone: 'blue',
          title: search ? t('locate.noStudentFound') : t('locate.noStudents'),
          message: search ? t(`locate.searchHints.${scope}`) : t(`locate.noStudentsHints.${scope}`),
        }}
        getKey={student => student.id}
        getSectionTitle={() => t(`locate.scopes.${scope}`)}
        renderItem={student => <UserRow user={student} onPress={() => setSelectedStudent(student)} />}
      />
      {selectedStudent && (
        <Sheet onClose={() => setSelectedStudent(null)}>
          <UserHeading user={selectedStudent} />
          <LookupReasonForm onSubmit={reason => openResult(selectedStudent.id, reason)} />
        </Sheet>
      )}
    </>
  );
}
