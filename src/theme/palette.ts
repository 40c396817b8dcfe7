/** Colours that are the same in both themes: filled controls, the brand and illustrations. */
const fixedColors = {
  action: '#2563eb',
  destructive: '#dc2626',
  onAction: '#ffffff',
  brand: '#f5c563',
  onBrand: '#0f172a',
  scrim: '#02061799',
  viewer: '#000000',
  onViewerMuted: '#cbd5e1',
  toolbar: '#334155',
  levelNormal: '#22c55e',
  levelLow: '#f59e0b',
  levelCritical: '#ef4444',
  levelStale: '#94a3b8',
};

const light = {
  ...fixedColors,
  background: '#f8fafc',
  surface: '#ffffff',
  muted: '#f1f5f9',
  border: '#e2e8f0',
  content: '#0f172a',
  secondary: '#64748b',
  onMuted: '#475569',
  primary: '#2563eb',
  primaryTint: '#eff6ff',
  chartBar: '#bfdbfe',
  success: '#15803d',
  successTint: '#dcfce7',
  warning: '#92400e',
  warningTint: '#fef3c7',
  danger: '#b91c1c',
  dangerTint: '#fee2e2',
  locked: '#6d28d9',
  lockedTint: '#ede9fe',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...fixedColors,
  background: '#020617',
  surface: '#0f172a',
  muted: '#1e293b',
  border: '#1e293b',
  content: '#f8fafc',
  secondary: '#94a3b8',
  onMuted: '#94a3b8',
  primary: '#60a5fa',
  primaryTint: '#172554',
  chartBar: '#1e40af',
  success: '#4ade80',
  successTint: '#052e16',
  warning: '#fcd34d',
  warningTint: '#451a03',
  danger: '#fca5a5',
  dangerTint: '#450a0a',
  locked: '#c4b5fd',
  lockedTint: '#2e1065',
};

export const palettes = { light, dark };

export const gradients = {
  green: ['#16a34a', '#166534'],
  amber: ['#d97706', '#92400e'],
  blue: ['#3b82f6', '#1d4ed8'],
  red: ['#ef4444', '#b91c1c'],
} as const;

/** The three frames of the photo strip illustration. */
export const photoColors = [
  { top: '#fbcfe8', bottom: '#e879a9', figure: '#be185d' },
  { top: '#fde68a', bottom: '#d9985f', figure: '#b45309' },
  { top: '#bae6fd', bottom: '#7c9cf0', figure: '#1d4ed8' },
] as const;

/** The backgrounds that a message can have on the booth's screen. */
export const messageColors = {
  navy: '#0f172a',
  blue: '#1d4ed8',
  violet: '#6d28d9',
  pink: '#be185d',
  red: '#b91c1c',
  gold: '#f5c563',
  green: '#047857',
};
export type MessageColor = keyof typeof messageColors;
