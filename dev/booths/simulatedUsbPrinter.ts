import type { UsbBus, UsbChannel, UsbDevice } from '@boothline/agent';

const REQUEST_LENGTH = 32;
/** Shorter than a response, so that each arrives in pieces. */
const PACKET_LENGTH = 5;

export interface UsbPrinterState {
  usbId: string;
  firmware: string;
  status: number;
  mediaCode: number;
  /** Counts as the printer sends them, with its reserve. */
  rawRemaining: number;
  /** Absent on a printer that does not know the query. */
  rawCapacity?: number;
  offset?: number;
  lifeCount: number;
  serialNumber: string;
}

function formatNumber(
  prefix: string,
  value: number | undefined,
  width: number,
): string | undefined {
  return value === undefined ? undefined : prefix + String(value).padStart(width, '0');
}

/** A DNP or Citizen printer alone on a bus. It does not answer a request that it does not know. */
export class SimulatedUsbPrinter implements UsbBus {
  /** Each request as its group and name, such as `INFO MQTY`. */
  readonly requests: string[] = [];
  isConnected = true;
  /** While true, responses wait in the printer. */
  isStalled = false;
  openChannelCount = 0;
  private output = Buffer.alloc(0);

  constructor(readonly state: UsbPrinterState) {}

  async listDevices(): Promise<UsbDevice[]> {
    return this.isConnected ? [{ usbId: this.state.usbId, path: 'simulated' }] : [];
  }

  async openChannel(): Promise<UsbChannel> {
    this.openChannelCount++;
    return {
      write: async (bytes) => this.handleRequest(bytes.toString('latin1')),
      read: async () => this.readPacket(),
      close: async () => void this.openChannelCount--,
    };
  }

  private handleRequest(request: string): void {
    if (request.length !== REQUEST_LENGTH || !request.startsWith('\x1bP')) {
      throw new Error(`request must be ESC P and 30 bytes, received ${JSON.stringify(request)}`);
    }
    const name = `${request.slice(2, 8).trimEnd()} ${request.slice(8, 24)}`.trimEnd();
    this.requests.push(name);
    const value = this.getResponses()[name];
    if (value === undefined) return;
    const payload = `${value}\r`.padEnd(4 * Math.ceil((value.length + 1) / 4), '\0');
    const response = formatNumber('', payload.length, 8) + payload;
    this.output = Buffer.concat([this.output, Buffer.from(response, 'latin1')]);
  }

  private getResponses(): Record<string, string | undefined> {
    const { state } = this;
    return {
      STATUS: formatNumber('', state.status, 5),
      'INFO FVER': state.firmware,
      'INFO SERIAL_NUMBER': state.serialNumber,
      'INFO MEDIA': formatNumber('MT', state.mediaCode, 5),
      'INFO MQTY': formatNumber('MQTY', state.rawRemaining, 4),
      'INFO MQTY_DEFAULT': formatNumber('MQTY', state.rawCapacity, 4),
      'INFO MEDIA_OFFSET': formatNumber('QTYO', state.offset, 4),
      'MNT_RD COUNTER_LIFE': formatNumber('CL', state.lifeCount, 7),
    };
  }

  private readPacket(): Buffer {
    const packet = this.output.subarray(0, this.isStalled ? 0 : PACKET_LENGTH);
    this.output = this.output.subarray(packet.length);
    return packet;
  }
}
