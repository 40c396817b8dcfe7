import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { openDeviceFile, type UsbBus, type UsbDevice } from '../../printer/usb/usbBus';

/** `classDirectory` has an entry such as `lp0` for each device of the `usblp` driver. */
export function createLinuxUsbBus(classDirectory: string): UsbBus {
  async function readDevice(name: string): Promise<UsbDevice> {
    const modalias = await readFile(path.join(classDirectory, name, 'device', 'modalias'), 'utf8');
    const ids = /^usb:v(\w{4})p(\w{4})/.exec(modalias)?.slice(1) ?? [];
    return { usbId: ids.join(':').toLowerCase(), path: `/dev/usb/${name}` };
  }

  return {
    async listDevices() {
      // The directory exists only while such a device is connected.
      const names = await readdir(classDirectory).catch(() => []);
      return Promise.all(names.filter((name) => /^lp\d+$/.test(name)).map(readDevice));
    },
    openChannel: openDeviceFile,
  };
}
