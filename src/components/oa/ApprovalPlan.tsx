import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
import type { Schema } from '../../types/api';
import { Banner, ListGroup, ListRow } from '../common';

const MAX_LISTED_NAMES = 3;

/** Who would approve the request as it is filled in now. */
export function ApprovalPlan({ query }: { query: UseQueryResult<Schema<'OaApprovalPlan'>> }): ReactElement {
  const { t } = useTranslation();
  const palette = useTheme();
  const { data: plan, error, refetch } = query;
  if (error) return <Banner tone="amber" icon="refresh" message={t('oa.planFailed')} onPress={refetch} />;
  if (!plan) return <ActivityIndicator aria-label={t('common.loading')} color={palette.mutedText} />;
  if (!plan.canSubmit)
    return <Banner tone="red" icon="alert-circle-outline" message={t('oa.errors.OA_NO_APPROVER')} />;

  function formatNames(approverNames: string[]): string {
    const names = approverNames.slice(0, MAX_LISTED_NAMES).join(t('oa.nameSeparator'));
    return approverNames.length > MAX_LISTED_NAMES ? t('oa.orAnother', { names }) : names;
  }

  return (
    <>
      <ListGroup>
        {plan.steps.map(({ approverRole, approverNames }, index) => (
          <ListRow
            key={index}
            icon="person"
            tone="orange"
            title={t(`oa.approverRoles.${approverRole}`)}
            subtitle={formatNames(approverNames)}
            value={plan.steps.length > 1 ? t('oa.stepNumber', { number: index + 1 }) : undefined}
          />
        ))}
      </ListGroup>
      {plan.dormNightCount > 0 && (
        <Banner
          tone="blue"
          icon="moon-outline"
          message={t('oa.nightsOnceApproved', { count: plan.dormNightCount })}
        />
      )}
    </>
  );
}
