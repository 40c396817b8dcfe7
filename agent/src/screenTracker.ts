import type { ScreenSize } from '@boothline/domain';

import { ChangeEmitter } from './changeEmitter';

/** The screen size that the display page last reported. */
export class ScreenTracker extends ChangeEmitter {
  private size: ScreenSize | undefined;

  getSize(): ScreenSize | undefined {
    return this.size;
  }

  setSize(size: ScreenSize): void {
    this.size = size;
    this.emitChange();
  }
}
