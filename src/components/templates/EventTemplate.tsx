import { type Event, hasTemplateArrived } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useTemplate } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { useSessionScope } from '../../providers/SessionProvider';
import { ListGroup } from '../ui/List';
import { EventSlotWarning } from './EventSlotWarning';
import { TemplateRow } from './TemplateRow';

/** An event's template, and how many of its booths have it. Nothing for an event without one. */
export function EventTemplate({ event, now }: { event: Event; now: number }): ReactElement | null {
  const navigation = useNavigation();
  const { item } = useTemplate(event.templateId);
  const booths = useLiveQuery(useSessionScope().queries.booths).data;
  if (!item?.saved) return null;

  const { name, layout, revision } = item.saved;
  const arrivedCount = event.boothIds.filter((boothId) =>
    hasTemplateArrived(booths?.[boothId] ?? {}, { templateId: item.id, revision }),
  ).length;
  const text = strings.templates;
  return (
    <>
      <ListGroup title={text.eventField}>
        <TemplateRow
          name={name}
          layout={layout}
          detail={
            now < event.endsAt ? text.eventArrival(arrivedCount, event.boothIds.length) : undefined
          }
          onPress={() => navigation.navigate('TemplateDetail', { templateId: item.id })}
        />
      </ListGroup>
      {now < event.startsAt && <EventSlotWarning layout={layout} boothIds={event.boothIds} />}
    </>
  );
}
