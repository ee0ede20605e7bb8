import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryContent, ScreenLayout, showToast } from '../../components/common';
import { ImportGuide, RecentImports } from '../../components/rosterImport/ImportGuide';
import { UploadCard } from '../../components/rosterImport/UploadCard';
import { useDevice } from '../../device/DeviceContext';
import { useOnlineGuard } from '../../services/query/useApiMutation';
import { useImportOverview, useUploadRoster, type RosterUpload } from '../../services/rosterImport';

export function RosterImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickers } = useDevice();
  const checkOnline = useOnlineGuard();
  const overview = useImportOverview();
  const [upload, setUpload] = useState<RosterUpload | null>(null);
  const [progress, setProgress] = useState(0);
  const mutation = useUploadRoster(setProgress);

  function startUpload(nextUpload: RosterUpload): void {
    setProgress(0);
    const isStarted = mutation.submit(nextUpload, {
      onSuccess: ({ id }) => {
        setUpload(null);
        navigation.navigate('RosterImportDetail', { importId: id });
      },
    });
    if (isStarted) setUpload(nextUpload);
  }

  async function chooseFile(maxFileBytes: number): Promise<void> {
    if (!checkOnline()) return;
    const result = await pickers.pickDocument('spreadsheet');
    if (result.status === 'failed') showToast(t('rosterImport.pickFailed'), 'alert-circle');
    if (result.status !== 'picked') return;
    const nextUpload: RosterUpload = { file: result.file, encoding: 'utf-8' };
    if (result.file.size <= maxFileBytes) return startUpload(nextUpload);
    mutation.reset();
    setUpload(nextUpload);
  }

  const limits = overview.data;
  return (
    <ScreenLayout
      title={t('rosterImport.title')}
      footer={
        limits && (
          <Button
            icon="document-attach-outline"
            label={t(upload ? 'rosterImport.chooseAnotherFile' : 'rosterImport.chooseFile')}
            variant={upload ? 'secondary' : 'primary'}
            disabled={mutation.isPending}
            onPress={() => chooseFile(limits.maxFileBytes)}
          />
        )
      }
    >
      <QueryContent query={overview}>
        {data => (
          <>
            {upload && (
              <UploadCard
                upload={upload}
                progress={mutation.isPending ? progress : null}
                error={mutation.error}
                maxFileBytes={data.maxFileBytes}
                onUpload={startUpload}
              />
            )}
            <ImportGuide limits={data} showsIntroduction={!upload} />
            <RecentImports imports={data.recentImports} />
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
