import type { Pickers, PickResult } from '../../src/device/files';
import { CANCELLED, DENIED } from '../../src/device/results';
import { getPreviewCondition } from './conditions';

const ACCEPTED_TYPES = {
  attachment: 'image/*,.pdf,.doc,.docx,.xls,.xlsx,.ppt,.pptx',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

/** Opens the browser's file chooser, which Playwright answers through its `filechooser` event. */
function chooseFile(accept: string): Promise<PickResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    const settle = (): void => {
      const file = input.files?.[0];
      input.remove();
      if (!file) return resolve(CANCELLED);
      const { name, size, type } = file;
      resolve({ status: 'picked', file: { uri: URL.createObjectURL(file), name, size, mimeType: type } });
    };
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    document.body.append(input);
    input.click();
  });
}

export const pickers: Pickers = {
  pickImage: async source =>
    source === 'camera' && getPreviewCondition('camera') === 'denied' ? DENIED : chooseFile('image/*'),
  pickDocument: kind => chooseFile(ACCEPTED_TYPES[kind]),
};
