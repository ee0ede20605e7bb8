import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, NetworkError } from '../../services/api/errors';
import type { RosterUpload } from '../../services/rosterImport';
import {
  Banner,
  Button,
  Card,
  Column,
  ErrorBanner,
  IconTile,
  OptionSheet,
  ProgressBar,
  Row,
  Text,
} from '../common';
import { formatFileSize } from '../files/fileDisplay';

const ENCODING_NAMES: Record<RosterUpload['encoding'], string> = {
  'utf-8': 'UTF-8',
  gb18030: 'GB18030',
  big5: 'Big5',
  'windows-1252': 'Windows-1252',
  'utf-16le': 'UTF-16',
};

interface UploadCardProps {
  upload: RosterUpload;
  /** Null unless the file is being uploaded or checked. */
  progress: number | null;
  error: Error | null;
  maxFileBytes: number;
  onUpload(upload: RosterUpload): void;
}

function EncodingChoice({ upload, onUpload }: Pick<UploadCardProps, 'upload' | 'onUpload'>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uploadAs = (encoding: RosterUpload['encoding']): void => onUpload({ ...upload, encoding });
  const options = (Object.keys(ENCODING_NAMES) as RosterUpload['encoding'][]).map(value => ({
    value,
    label: ENCODING_NAMES[value],
    subtitle: t(`rosterImport.encodings.${value}`),
  }));
  const message =
    upload.encoding === 'utf-8'
      ? t('rosterImport.errors.ROSTER_ENCODING_INVALID')
      : t('rosterImport.wrongEncoding', { encoding: ENCODING_NAMES[upload.encoding] });

  return (
    <>
      <Banner tone="amber" icon="language-outline" message={message} />
      {upload.encoding === 'utf-8' && (
        <Button compact label={t('rosterImport.readAsGb18030')} onPress={() => uploadAs('gb18030')} />
      )}
      <Button variant="link" label={t('rosterImport.otherEncoding')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title={t('rosterImport.encoding')}
          options={options}
          value={upload.encoding}
          onChange={uploadAs}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function UploadStatus({ upload, progress, error, maxFileBytes, onUpload }: UploadCardProps): ReactElement {
  const { t } = useTranslation();
  if (progress !== null) {
    const label = t(progress < 1 ? 'rosterImport.uploading' : 'rosterImport.checking');
    return (
      <Column gap="sm">
        <ProgressBar progress={progress} label={label} />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Column>
    );
  }
  if (upload.file.size > maxFileBytes) {
    const message = t('rosterImport.fileTooLarge', { size: formatFileSize(maxFileBytes) });
    return <Banner tone="red" icon="alert-circle-outline" message={message} />;
  }
  if (getErrorCode(error) === 'ROSTER_ENCODING_INVALID')
    return <EncodingChoice upload={upload} onUpload={onUpload} />;
  return (
    <>
      <ErrorBanner error={error} />
      {error instanceof NetworkError && (
        <Button compact icon="refresh" label={t('common.tryAgain')} onPress={() => onUpload(upload)} />
      )}
    </>
  );
}

export function UploadCard(props: UploadCardProps): ReactElement {
  const { name, size } = props.upload.file;
  return (
    <Card>
      <Row>
        <IconTile icon="document-text" tone="green" />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" color="muted">
            {formatFileSize(size)}
          </Text>
        </Column>
      </Row>
      <UploadStatus {...props} />
    </Card>
  );
}
