import { getPrinterErrorText, type PrinterStatus } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBoothPrinter } from '../../hooks/useBooth';
import { strings } from '../../locales/en';
import { formatRemainingPrints } from '../../locales/format';
import { GuideLink } from '../help/GuideLink';
import { Card } from '../ui/Card';
import { ListGroup, ListRow } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PrinterLevels } from './PrinterLevels';
import { RunOutNotice } from './RunOutNotice';

function getPrinterName({ brand, model }: PrinterStatus): string {
  if (model === '') return brand === 'other' ? strings.printer.unknownModel : brand;
  return brand === 'other' || model.startsWith(brand) ? model : `${brand} ${model}`;
}

/** Says why the levels are not live figures from the printer. */
function getLevelNote(printer: PrinterStatus, isStale: boolean): string | null {
  if (isStale) return strings.printer.staleNote;
  if (printer.isUnreadable) return strings.printer.unreadableNote;
  if (printer.paperPct === null && printer.error === null) return strings.printer.unknownNote;
  return printer.isEstimated ? strings.printer.estimatedNote : null;
}

export function PrinterCard({
  boothId,
  isStale,
}: {
  boothId: string;
  isStale: boolean;
}): ReactElement {
  const printer = useBoothPrinter(boothId);
  if (!printer) {
    return (
      <ListGroup>
        <ListRow icon="print" title={strings.printer.none} detail={strings.printer.noneMessage} />
        <GuideLink topic="noPrinter" />
      </ListGroup>
    );
  }

  const errorText = getPrinterErrorText(printer);
  const isCurrent = !isStale && !printer.isUnreadable;
  const levelNote = getLevelNote(printer, isStale);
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
          <Text variant="title" isTabular color={isCurrent ? 'content' : 'secondary'}>
            {formatRemainingPrints(printer)}
          </Text>
          <Text variant="caption" color="secondary">
            {strings.printer.printsLeft(printer.remainingPrints)}
          </Text>
        </View>
      </View>
      <PrinterLevels printer={printer} isStale={isStale} />
      {errorText && (
        <Notice
          tone={isCurrent ? 'danger' : 'neutral'}
          icon="alert-circle"
          title={errorText.title}
          message={errorText.advice}
        />
      )}
      <RunOutNotice boothId={boothId} />
      {errorText && isCurrent && <GuideLink topic="printerError" isInline />}
      {levelNote !== null && (
        <Text variant="caption" color="secondary">
          {levelNote}
        </Text>
      )}
    </Card>
  );
}
