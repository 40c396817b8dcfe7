import { matchCoordinates, type Coordinates } from '../../location/coordinates';
import type { RunProgram } from '../runProgram';

/** GeoClue answers only a client that stays on D-Bus, so `busctl` cannot ask it. */
const GEOCLUE_CLIENT_PATH = '/usr/libexec/geoclue-2.0/demos/where-am-i';

/** The client prints each improved position until its timeout, so the last one counts. */
export async function readGeoClueLocation(runProgram: RunProgram): Promise<Coordinates | null> {
  const output = await runProgram(GEOCLUE_CLIENT_PATH, ['--timeout', '10'], { LC_ALL: 'C' });
  return matchCoordinates(output, /.*Latitude: +(-?[\d.]+).*?Longitude: +(-?[\d.]+)/s);
}
