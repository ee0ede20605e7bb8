import type { Tone } from '../../theme';
import type { IconName } from '../common';

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

const ICONS_BY_MEDIA_TYPE: [RegExp, FileIcon][] = [
  [/^image\//, { icon: 'image', tone: 'violet' }],
  [/pdf$/, { icon: 'document-text', tone: 'red' }],
  [/spreadsheet|excel/, { icon: 'grid', tone: 'green' }],
  [/presentation|powerpoint/, { icon: 'easel', tone: 'orange' }],
];

export function getFileIcon(mediaType: string): FileIcon {
  const match = ICONS_BY_MEDIA_TYPE.find(([pattern]) => pattern.test(mediaType));
  return match?.[1] ?? { icon: 'document-text', tone: 'blue' };
}

/** "320 KB", "2.4 MB", "10 MB". */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}
