import i18next from 'i18next';
import type { Alert } from '../../services/alerts';
import type { Tone } from '../../theme';
import type { Formatters } from '../../utils/formatters';
import { joinDetails } from '../../utils/text';
import type { IconName } from '../common';

export const ALERT_APPEARANCE: Record<Alert['details']['kind'], { icon: IconName; tone: Tone }> = {
  helpRequest: { icon: 'hand-left', tone: 'red' },
  fever: { icon: 'thermometer', tone: 'red' },
  symptoms: { icon: 'medkit', tone: 'amber' },
  dormAbsence: { icon: 'bed', tone: 'amber' },
  restrictedZone: { icon: 'location', tone: 'blue' },
  frozenCardUse: { icon: 'card', tone: 'green' },
  terminalsOffline: { icon: 'hardware-chip', tone: 'teal' },
};

/** "Lin Yue needs help", "3 absent from Maple Hall". */
export function getAlertTitle({ details, subjectUser }: Alert): string {
  const { t } = i18next;
  switch (details.kind) {
    case 'terminalsOffline':
      return t('alerts.titles.terminalsOffline', { count: details.terminals.length });
    case 'dormAbsence':
      return t('alerts.titles.dormAbsence', {
        total: details.students.length,
        building: details.buildingName,
      });
    default:
      return t(`alerts.titles.${details.kind}`, { name: subjectUser?.name });
  }
}

/** "12 min ago · not acknowledged yet". */
export function getAlertSubtitle(alert: Alert, { formatRelativeTime }: Formatters): string {
  return joinDetails(formatRelativeTime(alert.openedAt), getAlertProgress(alert));
}

function getAlertProgress({ acknowledgement, resolution }: Alert): string {
  const { t } = i18next;
  if (resolution) return t(`alerts.progress.${resolution.type}`, { name: resolution.userName });
  if (acknowledgement) return t('alerts.progress.acknowledged', { name: acknowledgement.userName });
  return t('alerts.progress.open');
}

export function formatHealthReading(reading: Pick<HealthDetails, 'temperatureCelsius' | 'symptoms'>): string {
  const symptoms = reading.symptoms.map(symptom => i18next.t(`health.symptoms.${symptom}`));
  return joinDetails(`${reading.temperatureCelsius.toFixed(1)} °C`, ...symptoms);
}

type HealthDetails = Extract<Alert['details'], { kind: 'fever' }>;

/** The line of an alert's details that a list shows. */
export function getAlertExcerpt({ details }: Alert, { formatDateTime }: Formatters): string {
  const { t } = i18next;
  const separator = t('alerts.listSeparator');
  switch (details.kind) {
    case 'helpRequest':
      return details.note ? `“${details.note}”` : t(`alerts.helpSources.${details.source}`);
    case 'fever':
    case 'symptoms':
      return formatHealthReading(details);
    case 'dormAbsence':
      return details.students.map(student => student.name).join(separator);
    case 'terminalsOffline':
      return details.terminals.map(terminal => terminal.name).join(separator);
    case 'frozenCardUse':
      return t('alerts.refusedAttempts', { count: details.attemptCount });
    case 'restrictedZone':
      return t('alerts.detectedAt', { time: formatDateTime(details.detectedAt) });
  }
}
