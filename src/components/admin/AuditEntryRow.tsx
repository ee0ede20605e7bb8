import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { useFormatters } from '../../utils/useFormatters';
import { ListRow, type IconName } from '../common';
import { describeAuditDetails } from './auditDetails';

/** The first pattern that matches an action gives its icon. */
const ACTION_ICONS: [RegExp, IconName, Tone][] = [
  [/^(location|zone)/, 'location', 'blue'],
  [/activationCode|^password/i, 'key', 'amber'],
  [/^(user|roster)/, 'person', 'blue'],
  [/^class/, 'school', 'violet'],
  [/^(room|noShow|lesson)/, 'musical-notes', 'violet'],
  [/^card/, 'card', 'green'],
  [/^dorm/, 'moon', 'amber'],
  [/^terminal/, 'hardware-chip', 'teal'],
  [/^closure/, 'calendar', 'orange'],
  [/^notice/, 'megaphone', 'blue'],
  [/^(health|rollCall)/, 'heart', 'red'],
];

export function AuditEntryRow({ entry }: { entry: Schema<'AuditEntry'> }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [, icon = 'business', tone = 'green'] =
    ACTION_ICONS.find(([pattern]) => pattern.test(entry.action)) ?? [];
  const subject = joinDetails(entry.subjectName, describeAuditDetails(entry.details, formatters));
  const actor = entry.actorName
    ? t('admin.audit.byActor', { name: entry.actorName })
    : t('admin.audit.byCommandLine');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`auditActions.${entry.action}`, { defaultValue: t('admin.audit.otherAction') })}
      subtitle={`${subject}\n${actor}`}
      value={formatters.formatTime(entry.at)}
    />
  );
}
