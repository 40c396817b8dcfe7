import type { ComponentType } from 'react';

import type { WallTime } from './wallTime';

export interface DateTimeInputProps {
  /** The part of `value` that this input shows and changes. */
  mode: keyof WallTime;
  label: string;
  value: WallTime;
  onChange(value: WallTime): void;
}

export type DateTimeInput = ComponentType<DateTimeInputProps>;
