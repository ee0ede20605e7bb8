import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../../components/admin/dateRange';
import {
  Button,
  ConfirmSheet,
  IconButton,
  ListGroup,
  ListRow,
  QueryList,
  ScreenLayout,
  SectionHeader,
} from '../../components/common';
import { useAccount } from '../../services/account';
import { useClosures, useDeleteClosure } from '../../services/adminSchool';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';

function ReopenSheet({ closure, onClose }: { closure: Schema<'Closure'>; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteClosure(closure.id);
  return (
    <ConfirmSheet
      title={t('admin.closures.removeTitle', { name: closure.name })}
      message={t('admin.closures.removeMessage')}
      confirmLabel={t('admin.closures.confirmRemove')}
      isDestructive
      mutation={deletion}
      onConfirm={() => deletion.submit(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function SchoolDetails(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school } = useAccount();
  const editSchool = (): void => navigation.navigate('AdminSchoolForm');
  return (
    <ListGroup>
      <ListRow
        icon="business"
        tone="green"
        title={school.name}
        subtitle={t('admin.school.code', { code: school.code })}
        onPress={editSchool}
      />
      <ListRow
        icon="call"
        tone="red"
        title={t('admin.school.emergencyPhone')}
        subtitle={school.emergencyPhone ?? t('admin.school.notSet')}
        onPress={editSchool}
      />
      <ListRow
        icon="globe"
        tone="blue"
        title={t('admin.school.region')}
        subtitle={joinDetails(
          school.timezone.replace(/_/g, ' '),
          `${school.currency} (${school.currencySymbol})`,
        )}
      />
    </ListGroup>
  );
}

export function AdminSchoolScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const closures = useClosures();
  const [selectedClosure, setSelectedClosure] = useState<Schema<'Closure'> | null>(null);

  return (
    <ScreenLayout
      title={t('admin.school.title')}
      footer={
        <Button
          icon="add"
          label={t('admin.closures.add')}
          onPress={() => navigation.navigate('AdminClosureForm')}
        />
      }
    >
      <QueryList
        query={closures}
        items={closures.data}
        getKey={closure => closure.id}
        header={
          <>
            <SchoolDetails />
            <SectionHeader title={t('admin.closures.title')} />
          </>
        }
        renderItem={closure => (
          <ListRow
            icon="calendar"
            tone="orange"
            title={closure.name}
            subtitle={formatDateRange(formatters, closure)}
            action={
              <IconButton
                icon="trash-outline"
                color="muted"
                label={t('admin.closures.remove', { name: closure.name })}
                onPress={() => setSelectedClosure(closure)}
              />
            }
          />
        )}
        empty={{
          icon: 'calendar',
          tone: 'orange',
          title: t('admin.closures.empty'),
          message: t('admin.closures.effect'),
        }}
      />
      {selectedClosure && <ReopenSheet closure={selectedClosure} onClose={() => setSelectedClosure(null)} />}
    </ScreenLayout>
  );
}
