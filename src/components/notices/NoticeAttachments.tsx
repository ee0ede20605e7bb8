import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFileAction } from '../../services/files';
import { useTheme } from '../../theme';
import type { Schema } from '../../types/api';
import { Icon, ListGroup, ListRow, SectionHeader } from '../common';
import { formatFileSize, getFileIcon } from '../files/fileDisplay';
import { RemoteImage } from '../files/RemoteImage';

type FileSummary = Schema<'FileSummary'>;

function DocumentRow({ file, path }: { file: FileSummary; path: string }): ReactElement {
  const palette = useTheme();
  const openFile = useFileAction('open');
  return (
    <ListRow
      {...getFileIcon(file.mediaType)}
      title={file.name}
      subtitle={formatFileSize(file.sizeBytes)}
      trailing={
        openFile.isPending ? (
          <ActivityIndicator color={palette.mutedText} />
        ) : (
          <Icon name="open-outline" color="muted" />
        )
      }
      onPress={() => openFile.start({ path, fileName: file.name })}
    />
  );
}

/** Images open in the app, and other files in the phone's viewer. */
export function NoticeAttachments({ notice }: { notice: Schema<'Notice'> }): ReactElement | null {
  const { t } = useTranslation();
  if (notice.attachments.length === 0) return null;

  const getPath = (file: FileSummary): string => `/notices/${notice.id}/attachments/${file.id}`;
  const images = notice.attachments.filter(file => file.mediaType.startsWith('image/'));
  const documents = notice.attachments.filter(file => !images.includes(file));
  return (
    <>
      <SectionHeader title={t('notices.attachments')} />
      {images.map(file => (
        <RemoteImage key={file.id} path={getPath(file)} fileName={file.name} />
      ))}
      {documents.length > 0 && (
        <ListGroup>
          {documents.map(file => (
            <DocumentRow key={file.id} file={file} path={getPath(file)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
