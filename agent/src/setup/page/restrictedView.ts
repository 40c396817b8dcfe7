import type { SetupRestriction } from '../setupAccess';
import { setText, setVisible } from './dom';
import { renderNotice } from './renderStatus';

const RESTRICTION_TEXTS: Record<SetupRestriction, string> = {
  staffPin: 'Enter the staff PIN to open the settings of this booth.',
  lock: 'This booth is locked. In the Boothline app, open the booth, tap Start and unlock it for a while.',
};

export function renderRestriction(restriction: SetupRestriction): void {
  renderNotice('');
  setText('restriction', RESTRICTION_TEXTS[restriction]);
  setVisible('unlock-form', restriction === 'staffPin');
}
