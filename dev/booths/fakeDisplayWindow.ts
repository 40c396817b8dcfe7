import type {
  DisplayMode,
  DisplayWindow,
  DisplayWindowStatus,
} from '../../agent/src/display/displayWindow';

/** Opens nothing. A test or a developer loads `url` in a browser. */
export class FakeDisplayWindow implements DisplayWindow {
  url: string | null = null;
  mode: DisplayMode = 'hidden';

  show(url: string, mode: DisplayMode): void {
    this.url = url;
    this.mode = mode;
  }

  getStatus(): DisplayWindowStatus {
    return this.url === null ? 'closed' : 'open';
  }

  async close(): Promise<void> {
    this.url = null;
    this.mode = 'hidden';
  }
}
