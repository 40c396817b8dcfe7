import type { Layout } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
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
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconTile name="crop" tone="warning" />
      <View className="gap-1">
        <Text role="heading" variant="figure">
          {text.slotsDifferTitle}
        </Text>
        <Text color="secondary">{text.slotsDifferMessage(boothNames.join(', '))}</Text>
      </View>
      <Card>
        <SlotTable layout={layout} />
      </Card>
      <Button label={text.sendAnyway} onPress={onConfirm} />
      <Button variant="secondary" label={strings.common.cancel} onPress={onClose} />
    </Sheet>
  );
}
