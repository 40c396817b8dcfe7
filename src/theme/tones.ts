import type { ColorToken } from './palette';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'locked';

/** Each tone's foreground token, and the class of the tint that it is readable on. */
export const TONES: Record<Tone, { color: ColorToken; tintClassName: string }> = {
  neutral: { color: 'onMuted', tintClassName: 'bg-muted' },
  primary: { color: 'primary', tintClassName: 'bg-primaryTint' },
  success: { color: 'success', tintClassName: 'bg-successTint' },
  warning: { color: 'warning', tintClassName: 'bg-warningTint' },
  danger: { color: 'danger', tintClassName: 'bg-dangerTint' },
  locked: { color: 'locked', tintClassName: 'bg-lockedTint' },
};
