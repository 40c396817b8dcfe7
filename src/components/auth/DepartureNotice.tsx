import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import type { SignOutCause } from '../../stores/sessionStore';
import { Notice } from '../ui/Notice';

function getTitle(cause: SignOutCause): string {
  return 'organizationName' in cause
    ? strings.departure[`${cause.reason}Title`](cause.organizationName)
    : strings.departure[`${cause.reason}Title`];
}

/** Tells the user why they no longer see their fleet. */
export function DepartureNotice({ cause }: { cause: SignOutCause }): ReactElement {
  return (
    <Notice
      tone={cause.reason === 'deletionRequested' ? 'primary' : 'warning'}
      icon="information-circle"
      title={getTitle(cause)}
      message={strings.departure[`${cause.reason}Message`]}
    />
  );
}
