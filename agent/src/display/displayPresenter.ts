import { ChangeEmitter } from '../changeEmitter';
import type { DisplayModel, PinOutcome } from './displayModel';
import type { DisplayView } from './displayProtocol';
import { getDisplayView } from './displayView';

/** Adds the state of the PIN pad to the model's content. */
export class DisplayPresenter extends ChangeEmitter {
  /** Null while the pad is closed. `setupUrl` is set once the staff PIN has been entered. */
  private pad: { setupUrl: string | null } | null = null;

  constructor(private readonly model: DisplayModel) {
    super();
  }

  getView(): DisplayView {
    return getDisplayView(this.model.getContent(), this.pad !== null, this.model.now());
  }

  refresh(): void {
    if (this.getView().screen !== 'pinPad') this.pad = null;
    this.emitChange();
  }

  setPadOpen(isOpen: boolean): void {
    this.pad = isOpen ? { setupUrl: null } : null;
    this.refresh();
  }

  async submitPin(pin: string): Promise<PinOutcome['type']> {
    const { pad } = this;
    const outcome = await this.model.submitPin(pin);
    if (pad && outcome.type === 'staff') pad.setupUrl = outcome.setupUrl;
    return outcome.type;
  }

  /** Returns null unless the staff PIN was entered on the pad that is open now. */
  getSetupUrl(): string | null {
    return this.pad?.setupUrl ?? null;
  }
}
