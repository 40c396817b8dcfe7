import type { TemplateDelivery } from '@boothline/domain';
import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import { formatTime } from '../../locales/format';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/List';

const STYLES = {
  queued: { icon: 'time', tone: 'primary' },
  delivered: { icon: 'checkmark-done', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  superseded: { icon: 'swap-horizontal', tone: 'neutral' },
} as const;

interface DeliveryRowProps {
  title: string;
  delivery: TemplateDelivery;
  now: number;
}

export function DeliveryRow({ title, delivery, now }: DeliveryRowProps): ReactElement {
  const { failure, errorText, updatedAt } = delivery;
  const text = strings.templateDelivery;
  const status = failure === 'superseded' ? failure : delivery.status;
  const reason =
    failure === 'boothError' && errorText ? errorText : failure && text.failures[failure];
  return (
    <ListRow
      {...STYLES[status]}
      title={title}
      detail={[formatTime(updatedAt, now), reason].filter(Boolean).join(' · ')}
      accessory={<Badge label={text.statuses[status]} tone={STYLES[status].tone} />}
    />
  );
}
