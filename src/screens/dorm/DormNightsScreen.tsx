import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryList, ScreenLayout } from '../../components/common';
import { OwnCheckRow } from '../../components/dorm/OwnCheckRow';
import { useOwnDormChecks } from '../../services/dorm';
import { useFormatters } from '../../utils/useFormatters';

export function DormNightsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const query = useOwnDormChecks();
  return (
    <ScreenLayout title={t('dorm.earlierNights')}>
      <QueryList
        query={query}
        items={query.data}
        empty={{ icon: 'moon', tone: 'amber', title: t('dorm.noNights'), message: t('dorm.noNightsMessage') }}
        getKey={check => check.date}
        getSectionTitle={check => formatPattern(check.date, t('dorm.monthPattern'))}
        renderItem={check => <OwnCheckRow check={check} />}
      />
    </ScreenLayout>
  );
}
