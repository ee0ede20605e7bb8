import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../../types/api';
import { Avatar, Field, IconButton, ListGroup, ListRow } from '../../common';
import { UserPickerSheet } from '../../users/UserPickerSheet';

type Managers = Schema<'DormBuilding'>['managers'];

export function ManagersField({
  value,
  onChange,
}: {
  value: Managers;
  onChange(value: Managers): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const listOtherManagers = (id: string): Managers => value.filter(manager => manager.id !== id);

  function addManager({ id, name }: Schema<'UserSummary'>): void {
    onChange([...listOtherManagers(id), { id, name }]);
  }

  return (
    <Field
      label={t('dorm.admin.managers')}
      hint={value.length === 0 ? t('dorm.admin.noManagerHint') : undefined}
    >
      <ListGroup>
        {value.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size={34} />}
            title={name}
            action={
              <IconButton
                icon="remove-circle-outline"
                color="red"
                label={t('dorm.admin.removeManager', { name })}
                onPress={() => onChange(listOtherManagers(id))}
              />
            }
          />
        ))}
        <ListRow
          icon="person-add"
          tone="blue"
          title={t('dorm.admin.addManager')}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {isPicking && (
        <UserPickerSheet
          title={t('dorm.admin.addManager')}
          role="dormManager"
          onSelect={addManager}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
