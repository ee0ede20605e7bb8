import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { useIssueClassActivationCodes } from '../../services/adminClasses';
import type { Schema } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Banner, Button, Card, Column, ConfirmSheet, IconTile, Row, showToast, Text } from '../common';

type ClassDetail = Schema<'ClassDetail'>;

/** Keeps the downloaded file, so that dismissing the share sheet does not lose the codes. */
function ClassCodesSheet({
  schoolClass,
  onClose,
}: {
  schoolClass: ClassDetail;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { fileViewer } = useDevice();
  const issuance = useIssueClassActivationCodes(schoolClass);
  const shareFile = async (file: LocalFile): Promise<void> => {
    const { status } = await fileViewer.share(file);
    if (status === 'shared') onClose();
    if (status === 'failed') showToast(t('files.openFailed'), 'alert-circle');
  };
  return (
    <ConfirmSheet
      title={t('admin.classes.codesTitle', { count: schoolClass.notActivatedCount })}
      message={issuance.data ? t('admin.classes.codesIssued') : t('admin.classes.codesMessage')}
      confirmLabel={issuance.data ? t('admin.classes.saveCodes') : t('admin.classes.confirmCodes')}
      mutation={issuance}
      onConfirm={() =>
        issuance.data ? shareFile(issuance.data) : issuance.submit(undefined, { onSuccess: shareFile })
      }
      onClose={onClose}
    />
  );
}

export function ClassSummaryCard({ schoolClass }: { schoolClass: ClassDetail }): ReactElement {
  const { t } = useTranslation();
  const { name, grade, studentCount, notActivatedCount } = schoolClass;
  const [isIssuingCodes, setIsIssuingCodes] = useState(false);
  return (
    <Card>
      <Row>
        <IconTile icon="school" tone="violet" size={48} />
        <Column gap="none" fill>
          <Text variant="headline">{name}</Text>
          <Text variant="caption" color="muted">
            {joinDetails(
              t('admin.classes.gradeLabel', { grade }),
              t('admin.classes.studentCount', { count: studentCount }),
            )}
          </Text>
        </Column>
      </Row>
      {notActivatedCount > 0 && (
        <>
          <Banner
            tone="amber"
            icon="hourglass-outline"
            message={t('admin.classes.notActivated', { count: notActivatedCount })}
          />
          <Button
            compact
            variant="secondary"
            icon="key-outline"
            label={t('admin.classes.issueCodes')}
            onPress={() => setIsIssuingCodes(true)}
          />
        </>
      )}
      {isIssuingCodes && (
        <ClassCodesSheet schoolClass={schoolClass} onClose={() => setIsIssuingCodes(false)} />
      )}
    </Card>
  );
}
