/** The pickers and the viewer use percent-encoded `file://` URIs; blob-util uses plain paths. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** File systems allow 255 bytes, and a character takes up to 4 in UTF-8. */
const MAX_NAME_LENGTH = 60;

/** Makes `name` a single path segment. A long name loses its start, so that it keeps its extension. */
export function sanitizeFileName(name: string): string {
  const segment = name.replace(/[/\\:*?"<>|%]|^\.+/g, '_');
  return Array.from(segment).slice(-MAX_NAME_LENGTH).join('') || '_';
}
