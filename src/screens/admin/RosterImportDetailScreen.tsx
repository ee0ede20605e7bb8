import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryContent, ScreenLayout } from '../../components/common';
import { ImportPreview } from '../../components/rosterImport/ImportPreview';
import { ImportProgress } from '../../components/rosterImport/ImportProgress';
import { ImportResult } from '../../components/rosterImport/ImportResult';
import { useApplyImport, useRosterImport } from '../../services/rosterImport';

/** One import, from its preview through its progress to its result. */
export function RosterImportDetailScreen({ route }: StaticScreenProps<{ importId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useRosterImport(route.params.importId);
  const application = useApplyImport(route.params.importId);
  const rosterImport = getVisibleData(query);

  if (rosterImport?.status === 'applied') return <ImportResult rosterImport={rosterImport} />;
  if (rosterImport?.status === 'previewed' && !application.isPending) {
    return <ImportPreview rosterImport={rosterImport} application={application} />;
  }
  return (
    <ScreenLayout title={t('rosterImport.title')}>
      <QueryContent query={query}>{({ progress }) => <ImportProgress progress={progress} />}</QueryContent>
    </ScreenLayout>
  );
}
