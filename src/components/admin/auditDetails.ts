import i18next from 'i18next';
import type { Schema } from '../../types/api';
import type { Formatters } from '../../utils/formatters';
import { joinDetails } from '../../utils/text';
import { formatDateRange } from './dateRange';

/** Details whose values are already in a user's words, in display order. */
const VERBATIM_KEYS = ['className', 'building', 'room', 'rooms', 'note'];

/** Describes the details that an administrator needs. An unknown key, or an untranslated value, is omitted. */
export function describeAuditDetails(
  details: Schema<'AuditEntry'>['details'],
  formatters: Formatters,
): string {
  const { t } = i18next;
  const {
    previousRole,
    role,
    changedFields,
    reason,
    amountCents,
    date,
    startDate,
    endDate,
    userCount,
    cancelledBookingCount,
  } = details;
  const translateValues = (section: string, values: unknown[], separator: string): string =>
    values
      .map(value => t(`${section}.${value}`, { defaultValue: '' }))
      .filter(Boolean)
      .join(separator);

  return joinDetails(
    translateValues('common.roles', [previousRole, role], ' → '),
    translateValues('admin.audit.fields', String(changedFields).split(','), ', '),
    translateValues('locate.reasons', [reason], ''),
    typeof amountCents === 'number' && formatters.formatMoney(amountCents, true),
    typeof date === 'string' && formatters.formatDate(date),
    typeof startDate === 'string' &&
      typeof endDate === 'string' &&
      formatDateRange(formatters, { startDate, endDate }),
    typeof userCount === 'number' && t('admin.audit.userCount', { count: userCount }),
    !!cancelledBookingCount &&
      t('admin.audit.cancelledBookingCount', { count: Number(cancelledBookingCount) }),
    ...VERBATIM_KEYS.map(key => String(details[key] ?? '')),
  );
}
