import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Chat } from '../../hooks/useChat';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';
import { QueryFallback } from '../layout/QueryFallback';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/Icon';
import { ListGroup, ListRow } from '../ui/List';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { ExchangeList } from './ExchangeList';
import { QuestionComposer } from './QuestionComposer';

const text = strings.assistant;

interface AssistantChatProps {
  chat: Chat;
  draft: string;
  onDraftChange(draft: string): void;
  onOpenGuides(): void;
}

function ChatSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-2.5">
        <SkeletonBlock className="h-10 w-3/5 self-end" />
        <SkeletonBlock className="h-32" />
      </View>
    </Skeleton>
  );
}

function ChatIntroduction({ onAsk }: { onAsk(question: string): void }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-5 px-5 py-4"
    >
      <View className="items-center gap-2 px-5">
        <IconTile name="chatbubbles" tone="primary" />
        <Text role="heading" variant="figure" className="text-center">
          {text.emptyTitle}
        </Text>
        <Text color="secondary" className="text-center">
          {text.emptyMessage}
        </Text>
      </View>
      <ListGroup>
        {text.suggestions.map((question) => (
          <ListRow key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

export function AssistantChat({
  chat,
  draft,
  onDraftChange,
  onOpenGuides,
}: AssistantChatProps): ReactElement {
  const isOffline = useIsAppOffline();
  const { exchanges, askQuestion } = chat;
  const canSend = !isOffline && !chat.isAnswering;

  function renderContent(): ReactElement {
    if (exchanges.length > 0) {
      return <ExchangeList exchanges={exchanges} canRetry={canSend} onRetry={askQuestion} />;
    }
    if (isOffline) {
      return (
        <EmptyState
          icon="cloud-offline"
          tone="warning"
          title={text.offlineTitle}
          message={text.offlineMessage}
        >
          <Button variant="tinted" icon="book" label={text.openGuides} onPress={onOpenGuides} />
        </EmptyState>
      );
    }
    if (chat.isLoaded) return <ChatIntroduction onAsk={askQuestion} />;
    return <QueryFallback error={chat.loadError} skeleton={<ChatSkeleton />} />;
  }

  return (
    <>
      <View className="flex-1">{renderContent()}</View>
      <QuestionComposer
        draft={draft}
        canSend={canSend}
        onDraftChange={onDraftChange}
        onSend={askQuestion}
      />
    </>
  );
}
