import type { PrinterStatus } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePrinterStatus } from '../../hooks/useBooth';
import { strings } from '../../locales/en';
import { formatCount } from '../../locales/format';
import { Card } from '../ui/Card';
import { ListGroup, ListRow } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PrinterLevels } from './PrinterLevels';

function getPrinterName({ brand, model }: PrinterStatus): string {
  return brand === 'other' || model.startsWith(brand) ? model : `${brand} ${model}`;
}

export function PrinterCard({
  boothId,
  isStale,
}: {
  boothId: string;
  isStale: boolean;
}): ReactElement {
  const printer = usePrinterStatus(boothId);
  if (!printer) {
    return (
      <ListGroup>
        <ListRow icon="print" title={strings.printer.none} detail={strings.printer.noneMessage} />
      </ListGroup>
    );
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="label" color="secondary">
            {strings.printer.title}
          </Text>
          <Text variant="heading">{getPrinterName(printer)}</Text>
        </View>
        <View accessible className="items-end">
          <Text variant="title" isTabular>
            {formatCount(printer.remainingPrints)}
          </Text>
          <Text variant="caption" color="secondary">
            {strings.printer.printsLeft}
          </Text>
        </View>
      </View>
      <PrinterLevels printer={printer} isStale={isStale} />
      {printer.error !== null && <Notice tone="danger" icon="alert-circle" title={printer.error} />}
    </Card>
  );
}
