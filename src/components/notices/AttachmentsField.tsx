import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Pickers } from '../../device/files';
import { getErrorCode } from '../../services/api/errors';
import { useOnlineGuard } from '../../services/query/useApiMutation';
import { spacing } from '../../theme';
import type { Schema } from '../../types/api';
import { useErrorMessage } from '../../utils/useErrorMessage';
import { Button, Column, Field, IconButton, IconTile, ListGroup, ProgressBar, Row, Text } from '../common';
import { formatFileSize, getFileIcon } from '../files/fileDisplay';
import type { Upload, Uploads } from './useUploads';

function UploadRow({ upload, uploads }: { upload: Upload; uploads: Uploads }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { name, size, mimeType } = upload.file;
  const { state } = upload;
  const isRetryable = state.status === 'failed' && getErrorCode(state.error) !== 'FILE_TYPE_UNSUPPORTED';
  return (
    <Row gap="none" style={styles.row}>
      <IconTile {...getFileIcon(mimeType)} />
      <Column gap={state.status === 'uploading' ? 'sm' : 'none'} fill style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {state.status === 'uploading' && (
          <ProgressBar tone="blue" progress={state.progress} label={t('notices.uploading', { name })} />
        )}
        {state.status === 'uploaded' && (
          <Text variant="caption" color="muted">
            {formatFileSize(size)}
          </Text>
        )}
        {state.status === 'failed' && (
          <Text role="alert" variant="caption" color="red">
            {getErrorMessage(state.error)}
          </Text>
        )}
      </Column>
      {isRetryable && (
        <IconButton
          icon="refresh"
          color="blue"
          label={t('notices.retryUpload', { name })}
          onPress={() => uploads.retry(upload)}
        />
      )}
      <IconButton
        icon="close"
        color="muted"
        label={t('notices.removeAttachment', { name })}
        onPress={() => uploads.remove(upload)}
      />
    </Row>
  );
}

export function AttachmentsField({
  uploads,
  limits,
}: {
  uploads: Uploads;
  limits: Schema<'NoticeComposeOptions'>;
}): ReactElement {
  const { maxAttachmentCount, maxAttachmentBytes } = limits;
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const checkOnline = useOnlineGuard();
  const [pickError, setPickError] = useState<string>();
  const size = formatFileSize(maxAttachmentBytes);
  const isFull = uploads.items.length >= maxAttachmentCount;

  const addFile = async (pickFile: () => ReturnType<Pickers['pickImage']>): Promise<void> => {
    if (!checkOnline()) return;
    setPickError(undefined);
    const result = await pickFile();
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') setPickError(t('notices.pickFailed'));
    else if (result.file.size > maxAttachmentBytes)
      setPickError(t('notices.fileTooLarge', { name: result.file.name, size }));
    else uploads.add(result.file);
  };

  return (
    <Field
      label={t('notices.attachments')}
      error={pickError}
      hint={t('notices.attachmentLimits', { total: maxAttachmentCount, size })}
    >
      {uploads.items.length > 0 && (
        <ListGroup>
          {uploads.items.map(upload => (
            <UploadRow key={upload.key} upload={upload} uploads={uploads} />
          ))}
        </ListGroup>
      )}
      <Row gap="sm" align="stretch">
        <Button
          fill
          compact
          variant="secondary"
          icon="image-outline"
          label={t('notices.addPhoto')}
          disabled={isFull}
          onPress={() => addFile(() => pickers.pickImage('library'))}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon="attach"
          label={t('notices.addFile')}
          disabled={isFull}
          onPress={() => addFile(() => pickers.pickDocument('attachment'))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, marginRight: -spacing.sm },
  details: { marginLeft: spacing.md },
});
