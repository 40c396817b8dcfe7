import type { PasskeyConfig, RelyingParty } from '@boothline/functions';

import { EXPO_PORT } from '../launcher/ports';

/** Binds passkeys to the browser preview on `localhost`. Tests may replace `relyingParty`. */
export class DevPasskeyConfig implements PasskeyConfig {
  relyingParty: RelyingParty | null = {
    id: 'localhost',
    origins: [`http://localhost:${EXPO_PORT}`],
  };

  getRelyingParty(): RelyingParty | null {
    return this.relyingParty;
  }
}
