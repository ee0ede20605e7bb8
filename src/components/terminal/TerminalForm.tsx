import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTerminalOptions } from '../../services/terminals';
import type { Schema } from '../../types/api';
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  DiscardGuard,
  ErrorBanner,
  Field,
  FormTextField,
  QueryContent,
  ScreenLayout,
  SelectField,
} from '../common';
import {
  buildFormValues,
  buildTerminalInput,
  listLocations,
  NO_LOCATION,
  TERMINAL_TYPES,
  type TerminalFormValues,
} from './terminalFormValues';

interface TerminalFieldsProps {
  control: Control<TerminalFormValues>;
  options: Schema<'TerminalOptions'>;
  terminalId?: string;
}

function TerminalFields({ control, options, terminalId }: TerminalFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = useWatch({ control, name: 'type' });
  const locationOptions = [
    { value: NO_LOCATION, label: t('terminals.form.noLocation') },
    ...listLocations(options, type, terminalId).map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        required
        label={t('terminals.form.name')}
        placeholder={t('terminals.form.namePlaceholder')}
        maxLength={60}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Field label={t('terminals.form.type')} hint={t(`terminals.form.typeHints.${type}`)}>
            <ChipGroup>
              {TERMINAL_TYPES.map(value => (
                <Chip
                  key={value}
                  label={t(`terminals.types.${value}`)}
                  isSelected={value === type}
                  onPress={() => field.onChange(value)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="zoneId"
        rules={{ required: t('terminals.form.zoneRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('terminals.form.zone')}
            placeholder={t('terminals.form.chooseZone')}
            error={fieldState.error?.message}
            options={options.zones.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value || null}
            onChange={field.onChange}
          />
        )}
      />
      {options.zones.length === 0 && (
        <Banner
          tone="blue"
          icon="map-outline"
          message={t('terminals.form.noZones')}
          onPress={() => navigation.navigate('AdminZones')}
        />
      )}
      {type === 'posMachine' ? (
        <FormTextField
          control={control}
          name="merchantName"
          required
          label={t('terminals.form.merchantName')}
          hint={t('terminals.form.merchantHint')}
          maxLength={60}
        />
      ) : (
        <Controller
          control={control}
          name="locationId"
          render={({ field }) => (
            <SelectField
              label={type === 'doorLock' ? t('terminals.form.room') : t('terminals.form.roomOrDorm')}
              hint={t('terminals.form.locationHint')}
              options={locationOptions}
              value={locationOptions.some(option => option.value === field.value) ? field.value : NO_LOCATION}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}

interface TerminalFormProps {
  title: string;
  submitLabel: string;
  /** The terminal being edited. */
  terminal?: Schema<'Terminal'>;
  /** Preselects a room for a new terminal. */
  roomId?: string;
  mutation: { isPending: boolean; error: unknown };
  isSaved?(): boolean;
  onSubmit(input: Schema<'TerminalInput'>): void;
}

export function TerminalForm(props: TerminalFormProps): ReactElement {
  const { title, submitLabel, terminal, roomId, mutation, isSaved, onSubmit } = props;
  const optionsQuery = useTerminalOptions();
  const { data: options, refetch } = optionsQuery;
  const { control, handleSubmit, formState } = useForm({ defaultValues: buildFormValues(terminal, roomId) });
  // The administrator can leave the form to add a zone.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const footer = options && (
    <>
      <ErrorBanner error={mutation.error} />
      <Button
        label={submitLabel}
        isPending={mutation.isPending}
        onPress={handleSubmit(values => onSubmit(buildTerminalInput(values, options, terminal?.id)))}
      />
    </>
  );
  return (
    <ScreenLayout title={title} footer={footer}>
      <QueryContent query={optionsQuery} skeleton="rows">
        {loadedOptions => (
          <TerminalFields control={control} options={loadedOptions} terminalId={terminal?.id} />
        )}
      </QueryContent>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={isSaved} />
    </ScreenLayout>
  );
}
