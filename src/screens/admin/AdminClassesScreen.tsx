import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, QueryList, ScreenLayout, SearchField } from '../../components/common';
import { useClasses } from '../../services/users';
import { joinDetails } from '../../utils/text';

export function AdminClassesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const classes = useClasses();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().toLowerCase();
  const addClass = (): void => navigation.navigate('AdminClassForm');

  return (
    <ScreenLayout
      title={t('admin.classes.title')}
      actions={<IconButton icon="add" label={t('admin.classes.add')} onPress={addClass} />}
    >
      <QueryList
        query={classes}
        items={classes.data?.filter(({ name }) => name.toLowerCase().includes(search))}
        getKey={({ id }) => id}
        getSectionTitle={({ grade }) => t('admin.classes.gradeLabel', { grade })}
        header={
          !!classes.data?.length && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('admin.classes.search')}
            />
          )
        }
        renderItem={({ id, name, studentCount, teacherNames }) => (
          <ListRow
            icon="school"
            tone="violet"
            title={name}
            subtitle={joinDetails(
              t('admin.classes.studentCount', { count: studentCount }),
              teacherNames.join(', ') || t('admin.classes.noTeacher'),
            )}
            onPress={() => navigation.navigate('AdminClassDetail', { classId: id })}
          />
        )}
        empty={{
          icon: 'school',
          tone: 'violet',
          title: search ? t('common.noMatches') : t('admin.classes.empty'),
          message: search ? t('common.noMatchesMessage') : t('admin.classes.emptyMessage'),
          action: { label: t('admin.classes.add'), icon: 'add', onPress: addClass },
        }}
      />
    </ScreenLayout>
  );
}
