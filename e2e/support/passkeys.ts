import type { Backend } from '../../dev/backend/backend';
import { AppDriver } from './appDriver';

/** Gives the page a virtual authenticator. An RP ID must be a domain, so the app runs on localhost. */
export async function createPasskeyApp({ page }: AppDriver, backend: Backend, previewUrl: string) {
  const origin = `http://localhost:${new URL(previewUrl).port}`;
  backend.passkeyConfig.relyingParty = { id: 'localhost', origins: [origin] };

  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return new AppDriver(page, backend, origin);
}
