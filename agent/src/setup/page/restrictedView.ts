import type { SetupRestriction } from '../setupAccess';
import { setText, setVisible } from './dom';
import { renderNotice } from './renderStatus';

const RESTRICTION_TEXTS: Record<SetupRestriction, string> = {
  staffPin: 'Enter the staff PIN to open the settings of this booth.',
  lock: 'This booth is locked. In the Boothline app, open the booth, tap Start and unlock it for a while.',
  event:
    'An event is in progress. In the Boothline app, open the booth’s Lock & schedule and choose “Unlock for a while”, or set a staff PIN.',
};

export function renderRestriction(restriction: SetupRestriction): void {
  renderNotice('');
  setText('restriction', RESTRICTION_TEXTS[restriction]);
  setVisible('unlock-form', restriction === 'staffPin');
}
