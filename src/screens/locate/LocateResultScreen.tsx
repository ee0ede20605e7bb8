import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenContent, ScreenLayout } from '../../components/common';
import { LookupReasonForm } from '../../components/locate/LookupReasonForm';
import { LookupResultView } from '../../components/locate/LookupResultView';
import type { Schema } from '../../types/api';

/** Without `reason`, the screen asks for one before it sends the lookup. */
type LocateResultParams = { alertId: string } | { userId: string; reason?: Schema<'LookupReason'> };

function LookupContent({ params }: { params: LocateResultParams }): ReactElement {
  const [chosenReason, setChosenReason] = useState<Schema<'LookupReason'>>();
  if ('alertId' in params) return <LookupResultView request={{ alertId: params.alertId }} />;
  const reason = params.reason ?? chosenReason;
  if (!reason) return <LookupReasonForm onSubmit={setChosenReason} />;
  return <LookupResultView request={{ userId: params.userId, reason }} />;
}

export function LocateResultScreen({
  route: { params },
}: StaticScreenProps<LocateResultParams>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('locate.title')}>
      <ScreenContent>
        {/* A link can change the params of the open screen, which starts a new lookup. */}
        <LookupContent key={JSON.stringify(params)} params={params} />
      </ScreenContent>
    </ScreenLayout>
  );
}
