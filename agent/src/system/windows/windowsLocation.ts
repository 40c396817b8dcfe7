import { matchCoordinates, type Coordinates } from '../../location/coordinates';
import { getPowerShellArguments, type RunProgram } from '../runProgram';

/** Waits up to 15 s, without a permission prompt. Prints `NaN` for an unknown position. */
const LOCATION_SCRIPT = [
  'Add-Type -AssemblyName System.Device',
  '$watcher = New-Object System.Device.Location.GeoCoordinateWatcher',
  '$watcher.Start($true)',
  `for ($i = 0; $i -lt 60 -and $watcher.Position.Location.IsUnknown -and $watcher.Permission -ne 'Denied'; $i++) { Start-Sleep -Milliseconds 250 }`,
  '$location = $watcher.Position.Location',
  `[string]::Format([cultureinfo]::InvariantCulture, '{0:F6} {1:F6}', $location.Latitude, $location.Longitude)`,
].join('; ');

export async function readWindowsLocation(runProgram: RunProgram): Promise<Coordinates | null> {
  const output = await runProgram('powershell.exe', getPowerShellArguments(LOCATION_SCRIPT));
  return matchCoordinates(output, /^(\S+) (\S+)/);
}
