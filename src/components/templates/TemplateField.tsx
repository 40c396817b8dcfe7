import { type ReactElement, useState } from 'react';

import { useTemplate } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { ListGroup, ListRow } from '../ui/List';
import { EventSlotWarning } from './EventSlotWarning';
import { TemplatePicker } from './TemplatePicker';
import { TemplateRow } from './TemplateRow';

interface TemplateFieldProps {
  templateId: string | null;
  boothIds: string[];
  onChange(templateId: string | null): void;
}

/** The event form's choice of a template. */
export function TemplateField({
  templateId,
  boothIds,
  onChange,
}: TemplateFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  // An event in progress may be using a template that was sent by hand, until another is chosen.
  const [initialId] = useState(templateId);
  const template = useTemplate(templateId).item?.saved;
  const text = strings.templates;
  const openPicker = (): void => setIsPicking(true);

  return (
    <>
      <ListGroup title={text.eventField}>
        {template ? (
          <TemplateRow name={template.name} layout={template.layout} onPress={openPicker} />
        ) : (
          <ListRow
            icon="color-palette"
            tone="primary"
            title={text.choose}
            detail={text.eventHint}
            onPress={openPicker}
          />
        )}
        {templateId !== null && (
          <ListRow icon="close" title={text.eventNone} onPress={() => onChange(null)} />
        )}
      </ListGroup>
      {template && templateId !== initialId && (
        <EventSlotWarning layout={template.layout} boothIds={boothIds} />
      )}
      {isPicking && (
        <TemplatePicker
          selectedId={templateId}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
