import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

import { createCupsQueue } from '../../printer/cups/cupsQueue';
import type { Platform } from '../platform';
import { runProgram } from '../runProgram';
import { readGeoClueLocation } from './geoClueLocation';
import { createLinuxProcessTable } from './linuxProcessTable';
import { createLinuxUsbBus } from './linuxUsbBus';
import { createXdgAutostart } from './xdgAutostart';

const CUPS_SOCKET_PATH = '/run/cups/cups.sock';
const USB_CLASS_DIRECTORY = '/sys/class/usbmisc';

const LOGIN_MANAGER = [
  'org.freedesktop.login1',
  '/org/freedesktop/login1',
  'org.freedesktop.login1.Manager',
];

/** The file in which each display manager enables automatic logon, and the line that does so. */
const AUTOMATIC_LOGON_SETTINGS: [string, RegExp][] = [
  ['/etc/gdm3/custom.conf', /^AutomaticLoginEnable *= *true/im],
  ['/etc/gdm3/daemon.conf', /^AutomaticLoginEnable *= *true/im],
  ['/etc/gdm/custom.conf', /^AutomaticLoginEnable *= *true/im],
  ['/etc/lightdm/lightdm.conf', /^autologin-user *= *\S/m],
  ['/etc/sddm.conf', /^User *= *\S/m],
  ['/etc/sddm.conf.d/kde_settings.conf', /^User *= *\S/m],
];

const readOptionalFile = (filePath: string): Promise<string> =>
  readFile(filePath, 'utf8').catch(() => '');

export function createLinuxPlatform(): Platform {
  const stateHome = process.env.XDG_STATE_HOME || path.join(homedir(), '.local', 'state');
  const configHome = process.env.XDG_CONFIG_HOME || path.join(homedir(), '.config');
  return {
    defaultStateDirectory: path.join(stateHome, 'boothline'),
    processTable: createLinuxProcessTable(),
    autostart: createXdgAutostart(configHome),
    keepAwakeCall: {
      file: 'systemd-inhibit',
      args: ['--what=idle:sleep', '--who=Boothline', '--why=The booth is in service', 'cat'],
    },
    browserProgram: 'xdg-open',
    readLocation: () => readGeoClueLocation(runProgram),
    getPrinting: () => ({
      cups: existsSync(CUPS_SOCKET_PATH) ? createCupsQueue(CUPS_SOCKET_PATH) : undefined,
      usbBus: createLinuxUsbBus(USB_CLASS_DIRECTORY),
    }),
    // `shutdown` counts only whole minutes, so this makes the call that it would make.
    getPowerCall(action, delayMs) {
      const type = action === 'restart' ? 'reboot' : 'poweroff';
      const timeMicroseconds = String((Date.now() + delayMs) * 1000);
      const args = ['call', ...LOGIN_MANAGER, 'ScheduleShutdown', 'st', type, timeMicroseconds];
      return { file: 'busctl', args };
    },
    readBootId: async () =>
      (await readOptionalFile('/proc/sys/kernel/random/boot_id')).trim() || null,
    readOsName: async () =>
      /^PRETTY_NAME="?([^"\n]+)/m.exec(await readOptionalFile('/etc/os-release'))?.[1] ?? 'Linux',
    async hasAutomaticLogon() {
      for (const [filePath, setting] of AUTOMATIC_LOGON_SETTINGS) {
        if (setting.test(await readOptionalFile(filePath))) return true;
      }
      return false;
    },
  };
}
