import type { ReactElement } from 'react';

import type { DateTimeInputProps } from '../../src/services/events/dateTimeInput';
import { FONT_FAMILIES } from '../../src/theme/fonts';
import { useIsDarkTheme, usePalette } from '../../src/theme/usePalette';

/** Stands in for the system's picker in a browser, with the browser's own. */
export function FakeDateTimeInput({
  mode,
  label,
  value,
  onChange,
}: DateTimeInputProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value[mode]}
      min={mode === 'date' ? '2000-01-01' : undefined}
      onChange={({ target }) =>
        target.value && target.validity.valid && onChange({ ...value, [mode]: target.value })
      }
      style={{
        height: 44,
        padding: '0 8px',
        border: 0,
        borderRadius: 12,
        background: palette.muted,
        color: palette.content,
        colorScheme: useIsDarkTheme() ? 'dark' : 'light',
        font: `14px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
