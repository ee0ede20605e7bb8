import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../types/api';
import { Avatar, ListRow } from '../common';

type PreviewUser = Schema<'RosterPreviewUser'>;
type RowError = Schema<'RosterRowError'>;

const ROLES: Schema<'Role'>[] = ['student', 'teacher', 'dormManager', 'admin'];

function describeRow(t: TFunction, { sheetName, rowNumber }: PreviewUser | RowError): string {
  const row = t('rosterImport.row', { rowNumber });
  return sheetName ? `${sheetName} · ${row}` : row;
}

function describeChange(t: TFunction, { field, from, to }: PreviewUser['changes'][number]): string {
  const formatValue = (value: string | null): string => {
    const role = field === 'role' && ROLES.find(name => name === value);
    return role ? t(`common.roles.${role}`) : (value ?? t('rosterImport.none'));
  };
  return t('rosterImport.change', {
    field: t(`rosterImport.fields.${field}`),
    from: formatValue(from),
    to: formatValue(to),
  });
}

function describeError(t: TFunction, { code, field, otherRowNumber }: RowError): string {
  const hasHint = field === 'role' || field === 'grade' || field === 'phone' || field === 'bed';
  if (code === 'invalid' && hasHint) return t(`rosterImport.invalidHints.${field}`);
  return t(`rosterImport.rowErrors.${code}`, { otherRowNumber });
}

export function PreviewUserRow({ user }: { user: PreviewUser }): ReactElement {
  const { t } = useTranslation();
  const identity = [user.accountNo, t(`common.roles.${user.role}`)];
  const classNames = user.changes.length === 0 ? user.classNames : [];
  const lines = [
    [...identity, ...classNames].join(' · '),
    ...user.changes.map(change => describeChange(t, change)),
    ...(user.note ? [t(`rosterImport.notes.${user.note}`)] : []),
  ];
  return <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={lines.join('\n')} />;
}

export function RowErrorRow({ error }: { error: RowError }): ReactElement {
  const { t } = useTranslation();
  const { columnLetter, field, value } = error;
  const location = [describeRow(t, error), columnLetter && t('rosterImport.column', { columnLetter })];
  const cell =
    field &&
    (value
      ? t('rosterImport.cell', { field: t(`rosterImport.fields.${field}`), value })
      : t(`rosterImport.fields.${field}`));
  return (
    <ListRow
      icon="alert-circle"
      tone="red"
      title={location.filter(Boolean).join(' · ')}
      subtitle={[cell, describeError(t, error)].filter(Boolean).join('\n')}
    />
  );
}
