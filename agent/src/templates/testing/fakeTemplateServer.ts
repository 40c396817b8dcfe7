import type { RemoteTemplate } from '@boothline/domain';

import { ServerError } from '../../server/serverError';
import { computeSha256 } from '../templateFiles';

/** The bytes of a file are `<templateId>-<revision>-<overlay or sheet>`, the path of its URL. */
export class FakeTemplateServer {
  readonly revisions = new Map<string, number>();
  isCorrupting = false;
  downloadCount = 0;

  getTemplate(templateId: string): RemoteTemplate {
    const revision = this.revisions.get(templateId);
    if (!revision) throw new ServerError('templateNotFound', `${templateId} does not exist`);
    const createFile = (kind: string) => {
      const content = `${templateId}-${revision}-${kind}`;
      return { url: `https://example.com/${content}`, sha256: computeSha256(Buffer.from(content)) };
    };
    return {
      templateId,
      revision,
      name: templateId,
      format: '2x6',
      slots: [{ x: 48, y: 60, width: 504, height: 396 }],
      layout: { version: 1 },
      overlay: createFile('overlay'),
      sheet: createFile('sheet'),
    };
  }

  getFile(url: string): Uint8Array {
    this.downloadCount++;
    return Buffer.from(this.isCorrupting ? 'corrupt' : new URL(url).pathname.slice(1));
  }
}
