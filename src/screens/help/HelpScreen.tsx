import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { AssistantChat } from '../../components/help/AssistantChat';
import { ClearChatButton } from '../../components/help/ClearChatButton';
import { GuideBrowser } from '../../components/help/GuideBrowser';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useChat } from '../../hooks/useChat';
import { useIsAppOffline } from '../../hooks/useConnection';
import { strings } from '../../locales/en';

const VIEWS = ['guides', 'assistant'] as const;
type HelpView = (typeof VIEWS)[number];

/** Holds the chat's state, so that a draft or a failed question survives a look at the guides. */
export function HelpScreen(): ReactElement {
  const chat = useChat();
  const isOffline = useIsAppOffline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [view, setView] = useState<HelpView>('guides');
  const [draft, setDraft] = useState('');
  const canClear =
    view === 'assistant' && chat.exchanges.length > 0 && !chat.isAnswering && !isOffline;

  function changeView(nextView: HelpView): void {
    Keyboard.dismiss();
    setView(nextView);
  }

  return (
    <Screen hasNativeHeader={false}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        {/* A small phone has no room for the title above the keyboard. */}
        {!isKeyboardVisible && (
          <TabHeader title={strings.help.title} overline={strings.help.overline}>
            {canClear && <ClearChatButton clearChat={chat.clearChat} />}
          </TabHeader>
        )}
        <View className="px-5 pb-2 pt-1">
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: strings.help.views[value] }))}
            value={view}
            onChange={changeView}
          />
        </View>
        {view === 'guides' ? (
          <GuideBrowser
            onAsk={(question) => {
              setDraft(question);
              changeView('assistant');
            }}
          />
        ) : (
          <AssistantChat
            chat={chat}
            draft={draft}
            onDraftChange={setDraft}
            onOpenGuides={() => changeView('guides')}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
