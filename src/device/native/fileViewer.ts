import { errorCodes as pickerErrorCodes, saveDocuments } from '@react-native-documents/picker';
import { errorCodes as viewerErrorCodes, viewDocument } from '@react-native-documents/viewer';
import { Platform, Share } from 'react-native';
import type { FileViewer } from '../files';
import { CANCELLED, createFailure } from '../results';
import { getErrorCode } from './failures';

export const fileViewer: FileViewer = {
  async open({ uri, name, mimeType }) {
    try {
      await viewDocument({ uri, mimeType, headerTitle: name });
      return { status: 'opened' };
    } catch (error) {
      const isUnsupported = getErrorCode(error) === viewerErrorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      return isUnsupported ? { status: 'unsupported' } : createFailure(error);
    }
  },

  async share({ uri, name, mimeType }) {
    try {
      if (Platform.OS === 'ios') {
        const { action } = await Share.share({ url: uri });
        return action === Share.dismissedAction ? CANCELLED : { status: 'shared' };
      }
      // React Native's `Share` sends only text on Android.
      const [saved] = await saveDocuments({ sourceUris: [uri], fileName: name, mimeType });
      return saved.error ? createFailure(new Error(saved.error)) : { status: 'shared' };
    } catch (error) {
      return getErrorCode(error) === pickerErrorCodes.OPERATION_CANCELED ? CANCELLED : createFailure(error);
    }
  },
};
