import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge } from '../common';

type CheckIn = Schema<'HealthCheckIn'>;

export function formatTemperature(t: TFunction, tempC: number): string {
  return t('health.celsius', { value: tempC.toFixed(1) });
}

/** "Cough, Headache · 07:42 · no location". */
export function describeCheckIn(t: TFunction, checkIn: CheckIn, time?: string): string {
  const symptoms = checkIn.symptoms
    .map(symptom => t(`health.symptoms.${symptom}`))
    .join(t('health.symptomSeparator'));
  return joinDetails(
    symptoms || t('health.noSymptoms'),
    time,
    !checkIn.hasLocation && t('health.noLocationDetail'),
  );
}

function getCheckInTone({ hasFever, flagged }: CheckIn): Tone {
  if (hasFever) return 'red';
  return flagged ? 'amber' : 'green';
}

export function TemperatureBadge({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={getCheckInTone(checkIn)} label={formatTemperature(t, checkIn.tempC)} />;
}
