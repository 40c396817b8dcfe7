import * as contentDisposition from 'content-disposition';

/** Returns a Content-Disposition value in ASCII, the only encoding that every S3 server accepts. */
export function formatAttachmentHeader(fileName: string): string {
  return contentDisposition.create(fileName, { fallback: fileName.replace(/[^\x20-\x7e]/g, '_') });
}
