import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../services/account';
import { useHealthOverview } from '../../services/health';
import type { Schema } from '../../types/api';
import { useFormatters } from '../../utils/useFormatters';
import { Badge, Icon, ListRow, QueryList, Text } from '../common';
import { CompletionCard, countCheckIns, getCompletionPercent } from './CompletionCard';

function ClassRow({ summary, date }: { summary: Schema<'ClassHealthSummary'>; date: string }): ReactElement {
  const { id, name, counts } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      subtitle={t('health.completion', { done: countCheckIns(counts), total: counts.total })}
      trailing={
        <>
          {counts.flagged > 0 && (
            <Badge tone="red" label={t('health.flaggedCount', { total: counts.flagged })} />
          )}
          <Text variant="bodyStrong">{getCompletionPercent(counts)}%</Text>
          <Icon name="chevron-forward" size={17} color="muted" />
        </>
      }
      onPress={() => navigation.dispatch(StackActions.push('ClassHealth', { classId: id, date }))}
    />
  );
}

/** Every class with its completion. Classes with a flag come first. */
export function ClassOverview({ date, header }: { date: string; header: ReactNode }): ReactElement {
  const query = useHealthOverview(date);
  const { t } = useTranslation();
  const isToday = date === useFormatters().getSchoolDate();
  const role = useAccount().user.role === 'admin' ? 'admin' : 'teacher';
  const { counts, classes = [] } = query.data ?? {};
  const hasFlag = (summary: Schema<'ClassHealthSummary'>): boolean => summary.counts.flagged > 0;

  return (
    <QueryList
      query={query}
      items={[...classes.filter(hasFlag), ...classes.filter(summary => !hasFlag(summary))]}
      header={
        <>
          {header}
          {!!counts?.total && <CompletionCard counts={counts} isToday={isToday} />}
        </>
      }
      getKey={summary => summary.id}
      getSectionTitle={() => t('health.allClasses')}
      renderItem={summary => <ClassRow summary={summary} date={date} />}
      empty={{
        icon: 'people',
        tone: 'red',
        title: t('health.noClasses'),
        message: t(`health.noClassesMessages.${role}`),
      }}
    />
  );
}
