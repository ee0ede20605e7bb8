import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../services/api/errors';
import { useSaveRoom } from '../../services/rooms';
import type { Schema } from '../../types/api';
import { isIntegerInRange } from '../../utils/numbers';
import {
  Button,
  DiscardGuard,
  ErrorBanner,
  Field,
  FormTextField,
  ScreenContent,
  ScreenLayout,
  SegmentedControl,
  showToast,
} from '../common';
import { RoomStatusSection } from './RoomStatusSection';

const ROOM_KINDS = ['piano', 'lab'] as const;

interface RoomFormProps {
  title: string;
  /** Undefined for a new room. */
  room: Schema<'AdminRoom'> | undefined;
  defaultKind: Schema<'RoomKind'>;
  maxCapacity: number;
}

export function RoomForm({ title, room, defaultKind, maxCapacity }: RoomFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveRoom = useSaveRoom(room?.id);
  const isSaved = useRef(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      kind: room?.kind ?? defaultKind,
      name: room?.name ?? '',
      location: room?.location ?? '',
      capacity: room ? String(room.capacity) : '',
    },
  });
  const kindField = useController({ control, name: 'kind' }).field;
  const isNameInUse = getErrorCode(saveRoom.error) === 'NAME_IN_USE';

  function leaveForm(): void {
    isSaved.current = true;
    showToast(t('common.saved'));
    navigation.goBack();
  }
  const submitForm = handleSubmit(values =>
    saveRoom.submit({ ...values, capacity: Number(values.capacity) }, { onSuccess: leaveForm }),
  );
  const footer = (
    <>
      {!isNameInUse && <ErrorBanner error={saveRoom.error} />}
      <Button label={t('common.save')} isPending={saveRoom.isPending} onPress={submitForm} />
    </>
  );

  return (
    <ScreenLayout title={title} footer={footer}>
      <ScreenContent>
        <Field label={t('rooms.kind')}>
          <SegmentedControl
            options={ROOM_KINDS.map(value => ({ value, label: t(`rooms.kinds.${value}`) }))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="name"
          label={t('rooms.name')}
          placeholder={t(`rooms.namePlaceholders.${kindField.value}`)}
          error={isNameInUse ? t('common.errors.NAME_IN_USE') : undefined}
          maxLength={40}
          required
        />
        <FormTextField
          control={control}
          name="location"
          label={t('rooms.location')}
          placeholder={t('rooms.locationPlaceholder')}
          maxLength={80}
          required
        />
        <FormTextField
          control={control}
          name="capacity"
          label={t('rooms.capacity')}
          hint={t('rooms.capacityHint')}
          keyboardType="number-pad"
          maxLength={String(maxCapacity).length}
          rules={{
            validate: text =>
              isIntegerInRange(text, 1, maxCapacity) || t('bookings.form.numberRange', { max: maxCapacity }),
          }}
        />
        {room && <RoomStatusSection room={room} />}
      </ScreenContent>
      <DiscardGuard hasChanges={formState.isDirty} isSaved={() => isSaved.current} />
    </ScreenLayout>
  );
}
