import type { ReactElement } from 'react';

import { type Push, usePush } from '../../hooks/usePush';
import { strings } from '../../locales/en';
import { ListGroup, ListRow, type ListRowProps } from '../ui/List';

const PROMPTS: Partial<Record<Push['status'], ListRowProps>> = {
  askable: { icon: 'notifications', tone: 'primary', ...strings.push.askable },
  denied: { icon: 'notifications-off', tone: 'warning', ...strings.push.denied },
  failed: { icon: 'notifications-off', tone: 'danger', ...strings.push.failed },
};

/** Offers the next step towards notifications, and nothing once they work. */
export function PushPrompt({
  isHiddenWhenDenied = false,
}: {
  isHiddenWhenDenied?: boolean;
}): ReactElement | null {
  const { status, enablePush } = usePush();
  const prompt = PROMPTS[status];
  if (!prompt || (status === 'denied' && isHiddenWhenDenied)) return null;

  return (
    <ListGroup>
      <ListRow {...prompt} onPress={enablePush} />
    </ListGroup>
  );
}
