import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { Pickers } from '../files';
import { CANCELLED, createFailure, DENIED } from '../results';
import { getErrorCode } from './failures';
import { sanitizeFileName } from './filePaths';
import { cameraPermission } from './permissions';

/** `compatible` and a quality below 1 convert HEIC, which the server cannot decode, to JPEG. */
const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const DOCUMENT_TYPES = {
  attachment: [types.images, types.pdf, types.doc, types.docx, types.xls, types.xlsx, types.ppt, types.pptx],
  // Excel saves its UTF-16 export as .txt, and some Android providers give a CSV file the .xls type.
  spreadsheet: [types.csv, types.xlsx, types.plainText, types.xls].flat(),
};

export const pickers: Pickers = {
  async pickImage(source) {
    // The system's library picker needs no permission.
    if (source === 'camera' && (await cameraPermission.request()) === 'denied') return DENIED;
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launch(IMAGE_OPTIONS);
    if (didCancel) return CANCELLED;
    if (errorCode === 'permission') return DENIED;

    const asset = assets?.[0];
    if (!asset?.uri) return createFailure(new Error(`The image picker failed: ${errorMessage ?? errorCode}`));
    // iOS reports the unregistered type `image/jpg`.
    const mimeType = !asset.type || asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
    const file = { uri: asset.uri, name: asset.fileName ?? 'photo.jpg', mimeType, size: asset.fileSize ?? 0 };
    return { status: 'picked', file };
  },

  async pickDocument(kind) {
    try {
      const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
      const name = document.name ?? 'document';
      // The picker's URI is readable only briefly, and a roster is uploaded again to apply it.
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: sanitizeFileName(name) }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') return createFailure(new Error(copy.copyError));
      const mimeType = document.type ?? 'application/octet-stream';
      return { status: 'picked', file: { uri: copy.localUri, name, mimeType, size: document.size ?? 0 } };
    } catch (error) {
      return getErrorCode(error) === errorCodes.OPERATION_CANCELED ? CANCELLED : createFailure(error);
    }
  },
};
