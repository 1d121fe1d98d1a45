const UNKNOWN = 'application/octet-stream';

const BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['webp', 'image/webp'],
  ['avif', 'image/avif'],
  ['gif', 'image/gif'],
  ['bmp', 'image/bmp'],
  ['pdf', 'application/pdf'],
  ['zip', 'application/zip'],
  ['json', 'application/json'],
  ['csv', 'text/csv'],
  ['txt', 'text/plain'],
]);

/** The type that a picker reported, or else the one that the file's extension stands for. */
export function mimeOf(name, reported) {
  if (reported && reported !== UNKNOWN) return reported;
  return BY_EXTENSION.get(/\.([^.]+)$/.exec(name)?.[1].toLowerCase()) ?? UNKNOWN;
}
