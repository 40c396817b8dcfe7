import { constants, open } from 'node:fs/promises';

import { getErrorCode } from '../../errors';

const READ_BUFFER_LENGTH = 512;

export interface UsbDevice {
  /** The vendor and product IDs in lower case, such as `1343:0005`. */
  usbId: string;
  path: string;
}

export interface UsbChannel {
  write(bytes: Buffer): Promise<void>;
  /** Returns the bytes that have arrived, which may be none. */
  read(): Promise<Buffer>;
  close(): Promise<void>;
}

/** The connected devices of the USB printer class. */
export interface UsbBus {
  listDevices(): Promise<UsbDevice[]>;
  openChannel(devicePath: string): Promise<UsbChannel>;
}

/** Opens the device file of the system's USB printer driver. Windows has no `O_NONBLOCK`. */
export async function openDeviceFile(devicePath: string): Promise<UsbChannel> {
  const handle = await open(devicePath, constants.O_RDWR | constants.O_NONBLOCK);
  return {
    async write(bytes) {
      await handle.write(bytes);
    },
    async read() {
      try {
        const { buffer, bytesRead } = await handle.read(Buffer.alloc(READ_BUFFER_LENGTH));
        return buffer.subarray(0, bytesRead);
      } catch (error) {
        if (getErrorCode(error) === 'EAGAIN') return Buffer.alloc(0);
        throw error;
      }
    },
    close: () => handle.close(),
  };
}
