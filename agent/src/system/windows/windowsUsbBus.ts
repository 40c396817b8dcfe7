import { openDeviceFile, type UsbBus } from '../../printer/usb/usbBus';
import type { RunProgram } from '../runProgram';

/** Lists the instance ID of each connected device of the `usbprint` driver. */
const DEVICES_KEY = String.raw`HKLM\SYSTEM\CurrentControlSet\Services\usbprint\Enum`;
const USB_PRINTER_INTERFACE_GUID = '{28d78fad-5a12-11d1-ae5b-0000f803a8c2}';

export function createWindowsUsbBus(runProgram: RunProgram): UsbBus {
  return {
    async listDevices() {
      // The key exists only once such a device has been connected.
      const output = await runProgram('reg.exe', ['query', DEVICES_KEY]).catch(() => '');
      return [...output.matchAll(/USB\\VID_(\w{4})&PID_(\w{4})\S*/gi)].map(
        ([instanceId, vendorId, productId]) => ({
          usbId: `${vendorId}:${productId}`.toLowerCase(),
          path: `\\\\?\\${instanceId.replaceAll('\\', '#')}#${USB_PRINTER_INTERFACE_GUID}`,
        }),
      );
    },
    openChannel: openDeviceFile,
  };
}
