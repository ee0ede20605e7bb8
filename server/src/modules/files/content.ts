import { parse } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.ts';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp', 'gif'];
const DOCUMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'pptx'];
const MAX_IMAGE_PIXELS = 64_000_000;
const MAX_BASE_NAME_LENGTH = 60;

/** Office 97–2003 formats share one container and differ in the name of their main stream. */
const COMPOUND_FILE_TYPES = [
  { streamName: 'WordDocument', ext: 'doc', mime: 'application/msword' },
  { streamName: 'PowerPoint Document', ext: 'ppt', mime: 'application/vnd.ms-powerpoint' },
  { streamName: 'Workbook', ext: 'xls', mime: 'application/vnd.ms-excel' },
];

/** sharp shares the libuv thread pool with password hashing. */
const limitImageConcurrency = pLimit(1);

interface FileType {
  ext: string;
  mime: string;
}

export interface SanitizedFile {
  name: string;
  mediaType: string;
  content: Buffer;
}

async function detectSupportedType(content: Buffer): Promise<FileType | undefined> {
  // The detector throws on a truncated archive.
  const type = await fileTypeFromBuffer(content).catch(() => undefined);
  if (type?.ext === 'cfb') {
    return COMPOUND_FILE_TYPES.find(({ streamName }) => content.includes(Buffer.from(streamName, 'utf16le')));
  }
  return type && [...IMAGE_EXTENSIONS, ...DOCUMENT_EXTENSIONS].includes(type.ext) ? type : undefined;
}

/** Re-encoding drops EXIF, XMP and IPTC data, so the EXIF orientation is applied to the pixels first. */
async function removeImageMetadata(content: Buffer): Promise<Buffer> {
  try {
    return await limitImageConcurrency(() =>
      sharp(content, { limitInputPixels: MAX_IMAGE_PIXELS }).autoOrient().toBuffer(),
    );
  } catch {
    throw new ApiError('FILE_TYPE_UNSUPPORTED', `Image is corrupt or exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
}

/** Returns a name that a phone's file system accepts and whose extension matches the content. */
function buildFileName(uploadedName: string, extension: string): string {
  const { name, ext } = parse(uploadedName.replace(/[\\/:*?"<>|\p{Cc}\p{Bidi_Control}]/gu, '_'));
  const baseName = /^\.[a-z]{3,4}$/i.test(ext) ? name : name + ext;
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('')}.${extension}`;
}

/** Determines the type from `content`, never from `name`. Throws FILE_TYPE_UNSUPPORTED for any other type. */
export async function sanitizeUpload(name: string, content: Buffer): Promise<SanitizedFile> {
  const type = await detectSupportedType(content);
  if (!type) throw new ApiError('FILE_TYPE_UNSUPPORTED', 'Expected an image, PDF or Office document');
  return {
    name: buildFileName(name, type.ext),
    mediaType: type.mime,
    content: IMAGE_EXTENSIONS.includes(type.ext) ? await removeImageMetadata(content) : content,
  };
}
