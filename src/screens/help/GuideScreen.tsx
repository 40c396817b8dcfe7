import { getLinkedGuideIds, GUIDES } from '@boothline/domain/src/help';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUIDE_ICONS } from '../../components/help/guideIcons';
import { GuideList } from '../../components/help/GuideList';
import { HelpMarkdown } from '../../components/help/HelpMarkdown';
import { Screen } from '../../components/layout/Screen';
import { IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

const SCROLL_MARGIN = 12;

export function GuideScreen({ route }: RootScreenProps<'Guide'>): ReactElement {
  const { guideId, anchor } = route.params;
  const { title, summary, sections } = GUIDES[guideId];
  const relatedIds = getLinkedGuideIds(guideId);
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  /** Null once the user has scrolled, so that a later layout does not move the page. */
  const anchorOffsetRef = useRef<number | null>(0);

  // The offset is clamped to the content's size, which may be reported after the section's layout.
  function scrollToAnchor(): void {
    const offset = anchorOffsetRef.current;
    if (offset) scrollRef.current?.scrollTo({ y: offset - SCROLL_MARGIN, animated: false });
  }

  function recordAnchorOffset({ nativeEvent }: LayoutChangeEvent): void {
    if (anchorOffsetRef.current !== null) anchorOffsetRef.current = nativeEvent.layout.y;
    scrollToAnchor();
  }

  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToAnchor}
        onScrollBeginDrag={() => (anchorOffsetRef.current = null)}
        contentContainerClassName="gap-3 px-5 pt-2"
      >
        <View className="gap-1 pb-2">
          <IconTile name={GUIDE_ICONS[guideId]} tone="primary" />
          <Text role="heading" variant="title" className="pt-2">
            {title}
          </Text>
          <Text color="secondary">{summary}</Text>
        </View>
        {sections.map((section) => {
          const isTarget = section.anchor === anchor;
          return (
            <View
              key={section.anchor}
              onLayout={isTarget ? recordAnchorOffset : undefined}
              className={`gap-2.5 rounded-2xl border bg-surface p-4 ${isTarget ? 'border-primary' : 'border-border'}`}
            >
              <Text role="heading" variant="heading">
                {section.heading}
              </Text>
              <HelpMarkdown text={section.body} />
            </View>
          );
        })}
        <View style={{ paddingBottom: insets.bottom + 24 }}>
          {relatedIds.length > 0 && (
            <GuideList title={strings.help.related} guideIds={relatedIds} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
