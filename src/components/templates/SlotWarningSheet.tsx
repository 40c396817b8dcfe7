import type { Layout } from '@boothline/domain';
import type { ReactElement } from 'react';

import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { SlotTable } from './SlotTable';

interface SlotWarningSheetProps {
  isOpen: boolean;
  layout: Layout;
  /** The booths whose software is set up for other photo positions. */
  boothNames: string[];
  onConfirm(): void;
  onClose(): void;
}

export function SlotWarningSheet({
  isOpen,
  layout,
  boothNames,
  onConfirm,
  onClose,
}: SlotWarningSheetProps): ReactElement {
  const text = strings.templateDelivery;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={text.slotsDifferTitle}
      icon={{ name: 'crop', tone: 'warning' }}
      message={text.slotsDifferMessage(boothNames.join(', '))}
    >
      <Card>
        <SlotTable layout={layout} />
      </Card>
      <Button label={text.sendAnyway} onPress={onConfirm} />
      <Button variant="secondary" label={strings.common.cancel} onPress={onClose} />
    </Sheet>
  );
}
