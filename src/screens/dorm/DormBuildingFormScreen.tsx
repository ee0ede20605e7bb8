import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  DateTimeInput,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  ListGroup,
  QueryFallback,
  ScreenContent,
  ScreenLayout,
  showToast,
  SwitchRow,
} from '../../components/common';
import { ManagersField } from '../../components/dorm/admin/ManagersField';
import { useDormBuildings } from '../../services/dorm';
import { useDeleteDormBuilding, useSaveDormBuilding } from '../../services/dormAdmin';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';

const MAX_NAME_LENGTH = 60;
const NOON_MINUTE = 12 * 60;

type BuildingValues = Pick<Schema<'DormBuilding'>, 'name' | 'managers' | 'checkInStartDate'>;

interface BuildingFormProps {
  /** Undefined for a new building. */
  buildingId: string | undefined;
  buildingList: Schema<'DormBuildingList'>;
}

function BuildingForm({ buildingId, buildingList }: BuildingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange, getSchoolDate, getSchoolInstant } = useFormatters();
  const saveBuilding = useSaveDormBuilding(buildingId);
  const deleteBuilding = useDeleteDormBuilding();
  const [isDeleting, setIsDeleting] = useState(false);
  const isSaved = useRef(false);
  const { items, earliestStartDate, opensAt, closesAt } = buildingList;
  const {
    name = '',
    managers = [],
    checkInStartDate = null,
  } = items.find(({ id }) => id === buildingId) ?? {};
  const { control, handleSubmit, formState } = useForm<BuildingValues>({
    defaultValues: { name, managers, checkInStartDate },
  });
  const managersField = useController({ control, name: 'managers' }).field;
  const startField = useController({ control, name: 'checkInStartDate' }).field;

  function leaveAfterSave(savedId: string): void {
    isSaved.current = true;
    showToast(t('common.saved'));
    if (buildingId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('DormBuilding', { buildingId: savedId }));
  }

  function leaveAfterDelete(): void {
    isSaved.current = true;
    navigation.dispatch(StackActions.popTo('AdminDorms'));
  }

  const submitBuilding = handleSubmit(({ managers: selectedManagers, ...values }) =>
    saveBuilding.submit(
      { ...values, managerIds: selectedManagers.map(({ id }) => id) },
      { onSuccess: leaveAfterSave },
    ),
  );

  return (
    <ScreenLayout
      title={buildingId ? t('dorm.admin.editBuilding') : t('dorm.admin.addBuilding')}
      footer={
        <>
          <ErrorBanner error={saveBuilding.error} />
          <Button label={t('common.save')} isPending={saveBuilding.isPending} onPress={submitBuilding} />
        </>
      }
    >
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          required
          label={t('dorm.admin.buildingName')}
          maxLength={MAX_NAME_LENGTH}
        />
        <ManagersField value={managersField.value} onChange={managersField.onChange} />
        <ListGroup>
          <SwitchRow
            icon="moon"
            tone="amber"
            title={t('dorm.admin.nightCheckIn')}
            subtitle={formatTimeRange(opensAt, closesAt)}
            value={startField.value !== null}
            onChange={isOn => startField.onChange(isOn ? (checkInStartDate ?? earliestStartDate) : null)}
          />
        </ListGroup>
        {startField.value !== null && (
          <DateTimeInput
            mode="date"
            label={t('dorm.admin.firstNight')}
            hint={t('dorm.admin.firstNightHint')}
            value={getSchoolInstant(startField.value, NOON_MINUTE)}
            minimumDate={getSchoolInstant(earliestStartDate, 0)}
            onChange={instant => startField.onChange(getSchoolDate(instant))}
          />
        )}
        {!!buildingId && (
          <Button
            compact
            variant="destructive"
            label={t('dorm.admin.deleteBuilding')}
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ScreenContent>
      {!!buildingId && isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t('dorm.admin.deleteBuildingTitle')}
          message={t('dorm.admin.deleteBuildingMessage')}
          confirmLabel={t('dorm.admin.deleteBuilding')}
          mutation={deleteBuilding}
          onConfirm={() => deleteBuilding.submit(buildingId, { onSuccess: leaveAfterDelete })}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}

export function DormBuildingFormScreen({
  route,
}: StaticScreenProps<{ buildingId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const query = useDormBuildings();
  if (query.data) return <BuildingForm buildingId={route.params?.buildingId} buildingList={query.data} />;
  return (
    <ScreenLayout title={t('dorm.admin.building')}>
      <ScreenContent>
        <QueryFallback query={query} skeleton="rows" />
      </ScreenContent>
    </ScreenLayout>
  );
}
