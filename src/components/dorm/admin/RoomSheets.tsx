import { useState, type ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateDormRooms, useDeleteDormRoom, useUpdateDormRoom } from '../../../services/dormAdmin';
import type { Schema } from '../../../types/api';
import { Button, ConfirmSheet, ErrorBanner, FormTextField, Sheet } from '../../common';
import { listRoomNames, MAX_ROOM_NAME_LENGTH, MAX_ROOMS_AT_ONCE } from './roomNames';

interface RoomForm {
  name: string;
  roomCount: string;
  bedCount: string;
}

interface CountFieldProps {
  control: Control<RoomForm>;
  name: 'roomCount' | 'bedCount';
  label: string;
  max: number;
}

function CountField({ max, ...fieldProps }: CountFieldProps): ReactElement {
  const { t } = useTranslation();
  const validateCount = (text: string): true | string =>
    (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= max) || t('dorm.admin.countRange', { max });
  return (
    <FormTextField
      {...fieldProps}
      rules={{ validate: validateCount }}
      keyboardType="number-pad"
      maxLength={3}
    />
  );
}

interface RoomSheetProps {
  maxBedCount: number;
  onClose(): void;
}

export function AddRoomsSheet({
  buildingId,
  maxBedCount,
  onClose,
}: RoomSheetProps & { buildingId: string }): ReactElement {
  const { t } = useTranslation();
  const createRooms = useCreateDormRooms(buildingId);
  const { control, handleSubmit } = useForm<RoomForm>({
    defaultValues: { name: '', roomCount: '1', bedCount: '4' },
  });
  const [firstName, roomCount] = useWatch({ control, name: ['name', 'roomCount'] });
  const names = listRoomNames(firstName.trim(), Number(roomCount) || 1);
  const submitRooms = handleSubmit(({ bedCount }) =>
    createRooms.submit({ names, bedCount: Number(bedCount) }, { onSuccess: onClose }),
  );

  return (
    <Sheet title={t('dorm.admin.addRooms')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        required
        label={t('dorm.admin.firstRoom')}
        placeholder="301"
        maxLength={MAX_ROOM_NAME_LENGTH}
      />
      <CountField
        control={control}
        name="roomCount"
        label={t('dorm.admin.numberOfRooms')}
        max={MAX_ROOMS_AT_ONCE}
      />
      <CountField control={control} name="bedCount" label={t('dorm.admin.bedsPerRoom')} max={maxBedCount} />
      <ErrorBanner error={createRooms.error} />
      <Button
        label={
          names.length > 1
            ? t('dorm.admin.addRoomRange', { first: names[0], last: names.at(-1) })
            : t('dorm.admin.addRoom')
        }
        isPending={createRooms.isPending}
        onPress={submitRooms}
      />
    </Sheet>
  );
}

export function EditRoomSheet({
  room,
  maxBedCount,
  onClose,
}: RoomSheetProps & { room: Schema<'DormRoom'> }): ReactElement {
  const { t } = useTranslation();
  const updateRoom = useUpdateDormRoom(room.id);
  const deleteRoom = useDeleteDormRoom(room.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit } = useForm<RoomForm>({
    defaultValues: { name: room.name, bedCount: String(room.bedCount) },
  });
  const submitRoom = handleSubmit(({ name, bedCount }) =>
    updateRoom.submit({ name, bedCount: Number(bedCount) }, { onSuccess: onClose }),
  );

  if (isDeleting) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('dorm.admin.deleteRoomTitle', { name: room.name })}
        confirmLabel={t('dorm.admin.deleteRoom')}
        mutation={deleteRoom}
        onConfirm={() => deleteRoom.submit(undefined, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('dorm.room', { name: room.name })} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        required
        label={t('dorm.admin.roomNumber')}
        maxLength={MAX_ROOM_NAME_LENGTH}
      />
      <CountField control={control} name="bedCount" label={t('dorm.admin.beds')} max={maxBedCount} />
      <ErrorBanner error={updateRoom.error} />
      <Button label={t('common.save')} isPending={updateRoom.isPending} onPress={submitRoom} />
      {room.residents.length === 0 && (
        <Button
          variant="destructive"
          label={t('dorm.admin.deleteRoom')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Sheet>
  );
}
