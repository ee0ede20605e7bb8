import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { Chip, ChipGroup, Field } from '../common';
import { UserPickerSheet } from '../users/UserPickerSheet';

interface RequesterFieldProps {
  /** Null for the teacher's own leave. */
  student: Schema<'UserSummary'> | null;
  onChange(student: Schema<'UserSummary'> | null): void;
}

/** Lets a class teacher file leave for one of their students. */
export function RequesterField({ student, onChange }: RequesterFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field label={t('oa.leaveFor')} hint={student ? t('oa.filingHint') : undefined}>
      <ChipGroup>
        <Chip label={t('oa.myself')} isSelected={!student} onPress={() => onChange(null)} />
        <Chip
          label={student?.name ?? t('oa.aStudent')}
          trailingIcon="chevron-down"
          isSelected={!!student}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <UserPickerSheet
          title={t('oa.chooseStudent')}
          role="student"
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
