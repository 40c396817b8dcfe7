import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createTemporaryDirectory } from '../../testing/temporaryFiles';
import { createLinuxUsbBus } from './linuxUsbBus';

test('lists printers by their USB ID', async () => {
  const directory = await createTemporaryDirectory();
  await mkdir(path.join(directory, 'hiddev0'));
  await mkdir(path.join(directory, 'lp1', 'device'), { recursive: true });
  await writeFile(path.join(directory, 'lp1', 'device', 'modalias'), 'usb:v1452p8B01d0100dc00\n');
  expect(await createLinuxUsbBus(directory).listDevices()).toEqual([
    { usbId: '1452:8b01', path: '/dev/usb/lp1' },
  ]);
});

describe.runIf(process.platform === 'linux')('a channel to a named pipe', () => {
  test('returns no bytes without blocking, and then those that arrive', async () => {
    const directory = await createTemporaryDirectory();
    const pipePath = path.join(directory, 'lp0');
    execFileSync('mkfifo', [pipePath]);
    const channel = await createLinuxUsbBus(directory).openChannel(pipePath);
    onTestFinished(() => channel.close());
    expect(await channel.read()).toHaveLength(0);
    await channel.write(Buffer.from('00000000'));
    expect(String(await channel.read())).toBe('00000000');
  });
});
