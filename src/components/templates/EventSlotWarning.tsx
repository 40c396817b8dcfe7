import type { Layout } from '@boothline/domain';
import type { ReactElement } from 'react';

import { listBoothsWithOtherSlots, useTemplateBooths } from '../../hooks/useTemplateBooths';
import { strings } from '../../locales/en';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SlotTable } from './SlotTable';

interface EventSlotWarningProps {
  layout: Layout;
  boothIds: string[];
}

/** The positions to enter on the event's booths whose current template has other slots, if any. */
export function EventSlotWarning({ layout, boothIds }: EventSlotWarningProps): ReactElement | null {
  const booths = useTemplateBooths().filter(({ id }) => boothIds.includes(id));
  const boothNames = listBoothsWithOtherSlots(booths, layout).map(({ name }) => name);
  if (boothNames.length === 0) return null;

  const text = strings.templateDelivery;
  return (
    <>
      <Notice
        tone="warning"
        icon="crop"
        title={text.slotsDifferTitle}
        message={text.eventSlotsDifferMessage(boothNames.join(', '))}
      />
      <Card>
        <SlotTable layout={layout} />
      </Card>
    </>
  );
}
