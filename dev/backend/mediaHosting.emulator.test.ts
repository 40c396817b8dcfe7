import { expect } from 'vitest';

import { test } from '../testing/serverTest';
import { createTestEmail } from '../testing/testHost';
import { LOOPBACK_HOST } from './loopbackEnvironment';
import { signInOperator } from './operatorClient';

test('a signed URL names the host that its requester used', async ({ host, onTestFinished }) => {
  const hostUrl = host.url.replace(LOOPBACK_HOST, 'localhost');
  const owner = await signInOperator({ hostUrl, ...host.emulators }, createTestEmail());
  onTestFinished(owner.close);

  const { url } = await owner.call('createImageUpload', { purpose: 'lock', byteCount: 1 });

  expect(new URL(url).origin).toBe(hostUrl);
});
