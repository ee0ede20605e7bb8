import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClasses } from '../../services/users';
import { Button, Field, ListGroup, ListRow, QueryList, Row, Sheet, Column, SearchField } from '../common';

interface ClassSelectFieldProps {
  value: string[];
  onChange(classIds: string[]): void;
}

function ClassSelectSheet({
  value,
  onChange,
  onClose,
}: ClassSelectFieldProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const classes = useClasses();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim().toLowerCase();
  const toggleClass = (id: string): void =>
    onChange(value.includes(id) ? value.filter(classId => classId !== id) : [...value, id]);

  const header = (
    <Row>
      <Column fill>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('admin.classes.search')}
        />
      </Column>
      <Button variant="link" label={t('common.done')} onPress={onClose} />
    </Row>
  );
  return (
    <Sheet title={t('admin.classes.title')} onClose={onClose} containsList>
      <QueryList
        query={classes}
        items={classes.data?.filter(({ name }) => name.toLowerCase().includes(search))}
        getKey={({ id }) => id}
        getSectionTitle={({ grade }) => t('admin.classes.gradeLabel', { grade })}
        header={header}
        renderItem={({ id, name }) => (
          <ListRow
            title={name}
            selection={{ role: 'checkbox', isSelected: value.includes(id) }}
            onPress={() => toggleClass(id)}
          />
        )}
        empty={{
          icon: 'school',
          tone: 'violet',
          title: search ? t('common.noMatches') : t('admin.classes.empty'),
          message: t('admin.classes.addUnderManage'),
        }}
      />
    </Sheet>
  );
}

export function ClassSelectField(props: ClassSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedClasses = useClasses().data?.filter(({ id }) => props.value.includes(id)) ?? [];
  return (
    <Field label={t('admin.classes.title')}>
      <ListGroup>
        <ListRow
          icon="school"
          tone="violet"
          title={selectedClasses.map(({ name }) => name).join(', ') || t('admin.users.chooseClasses')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <ClassSelectSheet {...props} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
