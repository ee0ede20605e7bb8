import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetBedResident } from '../../../services/dormAdmin';
import type { Schema } from '../../../types/api';
import { joinDetails } from '../../../utils/text';
import { ConfirmSheet } from '../../common';

export interface BedChange {
  action: 'assign' | 'vacate';
  room: Schema<'DormRoom'>;
  bed: number;
  student: Schema<'UserSummary'>;
}

export function BedSheet({
  action,
  room,
  bed,
  student,
  onClose,
}: BedChange & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const setResident = useSetBedResident(room.id, bed);
  return (
    <ConfirmSheet
      title={joinDetails(t('dorm.room', { name: room.name }), t('dorm.bed', { bed }))}
      message={t(`dorm.admin.${action}Message`, { name: student.name })}
      confirmLabel={t(`dorm.admin.${action}`)}
      isDestructive={action === 'vacate'}
      mutation={setResident}
      onConfirm={() => setResident.submit(action === 'assign' ? student.id : null, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
