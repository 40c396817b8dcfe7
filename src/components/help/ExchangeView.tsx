import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { formatError } from '../../locales/format';
import { hasErrorCode } from '../../services/serviceError';
import type { Exchange } from '../../services/help/exchanges';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { AnswerCard } from './AnswerCard';

interface ExchangeViewProps {
  exchange: Exchange;
  canRetry: boolean;
  onRetry(): void;
}

/** Only a limit or a loss of access has words of its own, since trying again does not help. */
function formatFailure(error: Error): string {
  return hasErrorCode(error, 'rateLimited', 'notMember', 'unauthenticated')
    ? formatError(error)
    : strings.errors.byCode.assistantUnavailable;
}

function Outcome({
  exchange: { answer, error },
  canRetry,
  onRetry,
}: ExchangeViewProps): ReactElement {
  if (answer) return <AnswerCard answer={answer} />;
  if (error) {
    return (
      <View className="gap-2">
        <Notice tone="danger" icon="alert-circle" title={formatFailure(error)} />
        <View className="self-start">
          <Button
            variant="tinted"
            icon="refresh"
            label={strings.common.retry}
            isDisabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      </View>
    );
  }
  return (
    <Card className="flex-row items-center gap-3 self-start">
      <Spinner />
      <Text color="secondary">{strings.assistant.answering}</Text>
    </Card>
  );
}

export function ExchangeView(props: ExchangeViewProps): ReactElement {
  const { text } = props.exchange;
  return (
    <View className="gap-3">
      <View
        accessible
        aria-label={strings.assistant.asked(text)}
        className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-action px-4 py-2.5"
      >
        <Text selectable color="onAction">
          {text}
        </Text>
      </View>
      <Outcome {...props} />
    </View>
  );
}
