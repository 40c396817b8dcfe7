const HEALTHY_ENTRY = {
  Name: 'RX1HS-1',
  Model: 'RX1HS',
  Status: 'STATUS_OK',
  MediaType: '4x6',
  MediaRemaining: 350,
  LifeCounter: 12_000,
  SerialNumber: 'CB2D00000001',
  FirmwareVersion: 'DS-RX1 02.21',
  ColorDataVersion: 'RX1_300_0201.CWD',
};

export type StatusFileEntry = typeof HEALTHY_ENTRY;

/** Returns a Hot Folder Print status file. Each entry overrides a healthy RX1HS with 350 of 700. */
export function formatStatusFile(...entries: Partial<StatusFileEntry>[]): string {
  const printers = entries.map((entry) => ({ ...HEALTHY_ENTRY, ...entry }));
  return JSON.stringify(printers, null, 2);
}
