export const files = {
  export: 'Export',
  share: 'Share',
  offline: 'You need a connection to download this.',
  noViewer: 'No app on this phone opens this kind of file.',
  openFailed: 'The file could not be opened. Please try again.',
  viewImage: 'View {{name}}',
  imageFailed: 'The picture did not load. Tap to try again.',
  errors: {
    FILE_TYPE_UNSUPPORTED: 'Use a picture, a PDF, or a Word, Excel or PowerPoint file.',
    FILE_NOT_ATTACHABLE: 'An attachment has expired. Remove it and add it again.',
  },
};
