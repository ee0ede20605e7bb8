import type { DateRange } from '../../services/adminSchool';
import type { Formatters } from '../../utils/formatters';

/** "Wed 13 Jan", or both ends when they differ. */
export function formatDateRange({ formatDate }: Formatters, { startDate, endDate }: DateRange): string {
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
