import i18next from 'i18next';
import type { Schema } from '../../types/api';
import type { Formatters } from '../../utils/formatters';
import { joinDetails } from '../../utils/text';
import { formatMinuteRange } from '../locate/minuteOfDay';
import { formatDateRange } from './dateRange';

type AuditDetails = Schema<'AuditEntry'>['details'];

/** Details whose values are already in a user's words, in display order. */
const VERBATIM_KEYS = ['className', 'building', 'room', 'rooms', 'managers', 'emergencyPhone', 'note'];
/** Numeric details, each with a plural text of the same name under `admin.audit`. */
const COUNT_KEYS = ['userCount', 'capacity', 'bedCount', 'cancelledBookingCount'] as const;

function translateValues(section: string, values: unknown[], separator = ''): string {
  return values
    .map(value => i18next.t(`${section}.${value}`, { defaultValue: '' }))
    .filter(Boolean)
    .join(separator);
}

function describeRestriction({ restriction, startMinute, endMinute }: AuditDetails): string {
  if (typeof startMinute === 'number' && typeof endMinute === 'number') {
    return i18next.t('admin.audit.restrictedHours', { hours: formatMinuteRange(startMinute, endMinute) });
  }
  return translateValues('admin.audit.restrictions', [restriction]);
}

function describeDates({ date, startDate, endDate }: AuditDetails, formatters: Formatters): string {
  if (typeof startDate === 'string' && typeof endDate === 'string') {
    return formatDateRange(formatters, { startDate, endDate });
  }
  return typeof date === 'string' ? formatters.formatDate(date) : '';
}

/** Describes the details that an administrator needs. An unknown key, or an untranslated value, is omitted. */
export function describeAuditDetails(details: AuditDetails, formatters: Formatters): string {
  const { t } = i18next;
  const { previousRole, role, changedFields, reason, amountCents, cardNoSuffix, grade } = details;
  return joinDetails(
    translateValues('common.roles', [previousRole, role], ' → '),
    translateValues('admin.audit.fields', String(changedFields).split(','), ', '),
    translateValues('locate.reasons', [reason]),
    describeRestriction(details),
    describeDates(details, formatters),
    typeof amountCents === 'number' && formatters.formatMoney(amountCents, true),
    typeof cardNoSuffix === 'string' && t('card.numberEnding', { suffix: cardNoSuffix }),
    typeof grade === 'number' && t('admin.classes.gradeLabel', { grade }),
    ...COUNT_KEYS.map(key => !!details[key] && t(`admin.audit.${key}`, { count: Number(details[key]) })),
    ...VERBATIM_KEYS.map(key => String(details[key] ?? '')),
  );
}
