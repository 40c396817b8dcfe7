import type { TemplateSummary } from '@boothline/domain';

import type { ActivityEvent } from '../activity/boothActivity';
import type { AgentStatus } from '../createAgent';
import type { DisplayWindowStatus } from '../display/displayWindow';
import type { GuestbookStatus } from '../guestbook/guestbook';
import type { LocationStatus } from '../location/locationTracker';
import type { PrinterOverview } from '../printer/printerMonitor';
import type { UploadOverview } from '../uploads/openUploadServices';
import type { SetupRestriction } from './setupAccess';

export interface LocalApiStatus {
  baseUrl: string;
  triggerUrl: string;
  /** The usual port was taken, so addresses that were copied earlier reach nothing. */
  isPortTemporary: boolean;
  lastEvent: ActivityEvent | null;
}

/** The response of `GET /api/status` and of each accepted form. */
export interface SetupStatus extends AgentStatus {
  agentVersion: string;
  defaultServerUrl: string;
  softwarePath: string | null;
  isAutostartEnabled: boolean;
  hasAutomaticLogon: boolean;
  isKeepingAwake: boolean;
  printer: PrinterOverview;
  location: LocationStatus;
  uploads: UploadOverview;
  template: TemplateSummary | null;
  overlayPath: string;
  guestbook: GuestbookStatus;
  localApi: LocalApiStatus;
  displayStatus: DisplayWindowStatus;
}

/** The operator's text for each refused field, by name. The key `form` concerns the whole form. */
export type FormErrors = Record<string, string>;

/** The response of a refused form. */
export interface FormRefusal {
  errors: FormErrors;
}

/** The 403 response of every route but `POST /api/unlock` while the page is restricted. */
export interface AccessRefusal extends FormRefusal {
  restriction: SetupRestriction;
}
