import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { useIssueImportCodes, type RosterImport } from '../../services/rosterImport';
import {
  Banner,
  Button,
  Column,
  ConfirmSheet,
  ErrorBanner,
  ResultView,
  ScreenContent,
  ScreenLayout,
  showToast,
} from '../common';
import { SummaryFigures } from './PreviewSummary';

/** Issuing codes voids the earlier ones, so the downloaded file is reused, and a second issue asks first. */
function ActivationCodesButton({ rosterImport }: { rosterImport: RosterImport }): ReactElement {
  const { t } = useTranslation();
  const { fileViewer } = useDevice();
  const issue = useIssueImportCodes(rosterImport.id);
  const [isConfirming, setIsConfirming] = useState(false);

  async function shareFile(file: LocalFile): Promise<void> {
    const { status } = await fileViewer.share(file);
    if (status === 'failed') showToast(t('files.openFailed'), 'alert-circle');
  }

  function issueCodes(): void {
    setIsConfirming(false);
    issue.submit(`${t('rosterImport.codesFileName')}.xlsx`, { onSuccess: shareFile });
  }

  function handlePress(): void {
    if (issue.data) void shareFile(issue.data);
    else if (rosterImport.hasIssuedCodes) setIsConfirming(true);
    else issueCodes();
  }

  return (
    <>
      <ErrorBanner error={issue.error} />
      <Button
        icon="key-outline"
        label={t('rosterImport.downloadCodes')}
        isPending={issue.isPending}
        onPress={handlePress}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('rosterImport.reissueTitle')}
          message={t('rosterImport.reissueMessage')}
          confirmLabel={t('rosterImport.reissue')}
          isDestructive
          onConfirm={issueCodes}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ImportResult({ rosterImport }: { rosterImport: RosterImport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileName, summary } = rosterImport;
  const hasNewUsers = summary.added > 0;
  const footer = (
    <Column gap="sm">
      {hasNewUsers && <ActivationCodesButton rosterImport={rosterImport} />}
      <Button
        label={t('common.done')}
        variant={hasNewUsers ? 'secondary' : 'primary'}
        onPress={navigation.goBack}
      />
    </Column>
  );
  return (
    <ScreenLayout title={t('rosterImport.title')} footer={footer}>
      <ScreenContent>
        <ResultView icon="checkmark" title={t('rosterImport.applied')} message={fileName}>
          <Column style={styles.details}>
            <SummaryFigures summary={summary} />
            {hasNewUsers && (
              <Banner tone="blue" icon="key-outline" message={t('rosterImport.codesMessage')} />
            )}
          </Column>
        </ResultView>
      </ScreenContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch' } });
