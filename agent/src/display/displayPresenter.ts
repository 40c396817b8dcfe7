import { ChangeEmitter } from '../changeEmitter';
import type { DisplayModel, PinOutcome } from './displayModel';
import type { DisplayView } from './displayProtocol';
import { getDisplayView } from './displayView';

/** Adds the state of the PIN pad and of the guestbook recorder to the model's content. */
export class DisplayPresenter extends ChangeEmitter {
  /** Null while the pad is closed. `setupUrl` is set once the staff PIN has been entered. */
  private pad: { setupUrl: string | null } | null = null;
  private isGuestbookOpen = false;

  constructor(private readonly model: DisplayModel) {
    super();
  }

  getView(): DisplayView {
    const overlay = this.isGuestbookOpen ? 'guestbook' : this.pad && 'pinPad';
    return getDisplayView(this.model.getContent(), overlay, this.model.now());
  }

  refresh(): void {
    const { screen } = this.getView();
    if (screen !== 'pinPad') this.pad = null;
    if (screen !== 'guestbook') this.isGuestbookOpen = false;
    this.emitChange();
  }

  setPadOpen(isOpen: boolean): void {
    this.pad = isOpen ? { setupUrl: null } : null;
    this.refresh();
  }

  /** The recorder opens only from a guest bar that offers it. */
  setGuestbookOpen(isOpen: boolean): void {
    const { screen, guestbook } = this.getView();
    const canOpen = screen === 'guestBar' && guestbook !== null;
    this.isGuestbookOpen = isOpen && (this.isGuestbookOpen || canOpen);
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
