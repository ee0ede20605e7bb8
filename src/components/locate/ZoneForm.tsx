import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeleteZone, useSaveZone } from '../../services/zones';
import type { Schema } from '../../types/api';
import {
  Banner,
  Button,
  ConfirmSheet,
  DiscardGuard,
  ErrorBanner,
  FormTextField,
  ScreenContent,
  ScreenLayout,
  showToast,
} from '../common';
import { RestrictionField } from './RestrictionField';

const MAX_NAME_LENGTH = 80;

/** Without `zone`, it adds one. */
export function ZoneForm({ zone }: { zone?: Schema<'Zone'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveZone = useSaveZone(zone?.id);
  const deleteZone = useDeleteZone();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm<Schema<'ZoneInput'>>({
    defaultValues: {
      name: zone?.name ?? '',
      building: zone?.building ?? '',
      restriction: zone?.restriction ?? { kind: 'none' },
    },
  });
  const restriction = useController({
    control,
    name: 'restriction',
    rules: {
      validate: value =>
        value.kind !== 'daily' || value.startMinute !== value.endMinute || t('locate.zones.sameTimes'),
    },
  });

  const closeForm = (message: string): void => {
    isSaved.current = true;
    showToast(message);
    navigation.goBack();
  };
  const submitZone = handleSubmit(values =>
    saveZone.submit(values, { onSuccess: () => closeForm(t('common.saved')) }),
  );

  return (
    <ScreenLayout
      title={zone ? t('locate.zones.edit') : t('locate.zones.add')}
      footer={
        <>
          <ErrorBanner error={saveZone.error} />
          <Button label={t('common.save')} isPending={saveZone.isPending} onPress={submitZone} />
        </>
      }
    >
      <ScreenContent>
        <FormTextField
          control={control}
          name="name"
          label={t('locate.zones.name')}
          hint={t('locate.zones.nameHint')}
          maxLength={MAX_NAME_LENGTH}
          required
        />
        <FormTextField
          control={control}
          name="building"
          label={t('locate.zones.building')}
          maxLength={MAX_NAME_LENGTH}
          required
        />
        <RestrictionField
          value={restriction.field.value}
          onChange={restriction.field.onChange}
          error={restriction.fieldState.error?.message}
        />
        {restriction.field.value.kind !== 'none' && !zone?.terminalCount && (
          <Banner tone="amber" icon="warning-outline" message={t('locate.zones.needsTerminal')} />
        )}
        {zone?.canDelete && (
          <Button
            label={t('locate.zones.delete')}
            icon="trash-outline"
            variant="destructive"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScreenContent>
      {zone && isConfirmingDeletion && (
        <ConfirmSheet
          title={t('locate.zones.deleteTitle', { name: zone.name })}
          message={t('locate.zones.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          mutation={deleteZone}
          onConfirm={() =>
            deleteZone.submit(zone.id, { onSuccess: () => closeForm(t('locate.zones.deleted')) })
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}
