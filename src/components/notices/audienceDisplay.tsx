import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { Schema } from '../../types/api';
import { Badge } from '../common';

type AudienceSummary = Schema<'NoticeAudienceSummary'>;

const AUDIENCE_TONES: Record<AudienceSummary['type'], Tone> = {
  class: 'blue',
  grade: 'teal',
  school: 'violet',
};

/** "Class 10A, Class 10B", "Grade 10" or "the whole school". */
export function describeAudience(t: TFunction, { type, names }: AudienceSummary): string {
  if (type === 'school') return t('notices.wholeSchool');
  const labels = type === 'grade' ? names.map(grade => t('notices.grade', { grade })) : names;
  return labels.join(t('notices.nameSeparator'));
}

function getShortLabel(t: TFunction, audience: AudienceSummary): string {
  const total = audience.names.length;
  if (audience.type === 'school') return t('notices.school');
  return total === 1 ? describeAudience(t, audience) : t(`notices.${audience.type}Count`, { total });
}

export function AudienceBadge({ audience }: { audience: AudienceSummary }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={AUDIENCE_TONES[audience.type]} label={getShortLabel(t, audience)} />;
}
