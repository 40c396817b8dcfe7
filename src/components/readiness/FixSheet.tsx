import {
  type Booth,
  type BoothStatus,
  type CheckResult,
  getPrinterAlertText,
  isOnlineStatus,
  type PrinterReport,
  type ReadinessCheck,
} from '@boothline/domain';
import { type ReactElement, useState } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useResendConfig } from '../../hooks/useReadiness';
import { strings } from '../../locales/en';
import type { HelpTopic } from '../../services/help/helpTopics';
import type { WithId } from '../../services/subscription';
import { GuideLink } from '../help/GuideLink';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { StatusLine } from '../ui/StatusLine';

const text = strings.readiness;

interface FixSheetProps {
  booth: WithId<Booth>;
  status: BoothStatus;
  printer: PrinterReport | null;
  check: ReadinessCheck;
  result: CheckResult;
  isRateLoaded: boolean;
  title: string;
  onClose(): void;
}

function getAdvice({ booth, printer, check, result, isRateLoaded }: FixSheetProps): string {
  if (result === 'passed') return text.fixed;
  if (check === 'prints' && !isRateLoaded) return text.unloadedRate.advice;
  if (result === 'unknown') return text.unknownAdvice[check];
  if (check === 'printer' && printer) {
    return getPrinterAlertText('printerError', booth.name, printer).message;
  }
  return text.advice[check];
}

function getHelpTopic({ status, check, result }: FixSheetProps): HelpTopic {
  if (!isOnlineStatus(status)) return 'offlineBooth';
  if (check === 'printer') return result === 'unknown' ? 'noPrinter' : 'printerError';
  return check === 'uploads' ? 'missingPhotos' : 'readiness';
}

function ResendButton({ boothId }: { boothId: string }): ReactElement {
  const isOffline = useIsAppOffline();
  const resend = useResendConfig(boothId);
  const [isSent, setIsSent] = useState(false);
  return (
    <>
      <ErrorNotice error={resend.error} />
      {isSent && <StatusLine text={strings.delivery.sending} isDone={false} />}
      <Button
        icon="sync"
        label={text.resend}
        isLoading={resend.isRunning}
        isDisabled={isOffline}
        onPress={() => resend.run(undefined, () => setIsSent(true))}
      />
    </>
  );
}

/** Says how to pass a check, does what can be done from the phone, and follows the result. */
export function FixSheet(props: FixSheetProps): ReactElement {
  const { booth, status, check, result, title, onClose } = props;
  const isPassed = result === 'passed';
  const isOnline = isOnlineStatus(status);
  const canResend = check === 'schedule' || check === 'template';

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      icon={{
        name: isPassed ? 'checkmark-circle' : 'construct',
        tone: isPassed ? 'success' : 'warning',
      }}
      message={getAdvice(props)}
    >
      {!isPassed && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={text.offlineTitle(booth.name)}
          message={text.offlineMessage}
        />
      )}
      {!isPassed && isOnline && canResend && <ResendButton boothId={booth.id} />}
      <Button variant="secondary" label={strings.common.done} onPress={onClose} />
      {!isPassed && <GuideLink topic={getHelpTopic(props)} onOpen={onClose} />}
    </Sheet>
  );
}
