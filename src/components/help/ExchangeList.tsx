import { toPlainText } from '@boothline/domain/src/help';
import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Exchange } from '../../services/help/exchanges';
import { ExchangeView } from './ExchangeView';

interface ExchangeListProps {
  exchanges: Exchange[];
  canRetry: boolean;
  onRetry(question: string): void;
}

/** Keeps the latest question in view, so that a long answer is read from its start. */
export function ExchangeList({ exchanges, canRetry, onRetry }: ExchangeListProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const heightsRef = useRef({ content: 0, latestExchange: 0 });
  const latest = exchanges.at(-1);
  useAnnouncement(latest?.answer && toPlainText(latest.answer.text));

  function scrollToLatest(heights: Partial<typeof heightsRef.current> = {}): void {
    const { content, latestExchange } = Object.assign(heightsRef.current, heights);
    scrollRef.current?.scrollTo({ y: content - latestExchange, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={() => scrollToLatest()}
      onContentSizeChange={(_width, content) => scrollToLatest({ content })}
    >
      {exchanges.map((exchange) => (
        <View
          key={exchange.questionId}
          className="px-5 py-2.5"
          onLayout={({ nativeEvent }) => {
            if (exchange === latest) scrollToLatest({ latestExchange: nativeEvent.layout.height });
          }}
        >
          <ExchangeView
            exchange={exchange}
            canRetry={canRetry}
            onRetry={() => onRetry(exchange.text)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
