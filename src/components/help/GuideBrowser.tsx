import {
  getGuideHref,
  GUIDE_GROUPS,
  type GuideGroup,
  GUIDES,
  searchGuides,
} from '@boothline/domain/src/help';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useOpenHelpTarget } from '../../hooks/useOpenHelpTarget';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListGroup, ListRow } from '../ui/List';
import { TextField } from '../ui/TextField';
import { GUIDE_ICONS } from './guideIcons';
import { GuideList } from './GuideList';

const text = strings.help;
const SEARCH_MAX_LENGTH = 200;
const GROUPS = Object.keys(GUIDE_GROUPS) as GuideGroup[];

interface GuideBrowserProps {
  /** Hands a search without results to the Assistant. */
  onAsk(question: string): void;
}

export function GuideBrowser({ onAsk }: GuideBrowserProps): ReactElement {
  const openTarget = useOpenHelpTarget();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const results = query === '' ? null : searchGuides(query);

  return (
    <>
      <View className="flex-row items-center gap-2 px-5 pb-2">
        <View className="flex-1">
          <TextField
            variant="search"
            icon="search"
            label={text.search}
            placeholder={text.search}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={SEARCH_MAX_LENGTH}
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
        {searchText !== '' && (
          <IconButton icon="close" label={text.clearSearch} onPress={() => setSearchText('')} />
        )}
      </View>
      {results?.length === 0 ? (
        <EmptyState
          icon="search"
          tone="neutral"
          title={text.noMatchTitle}
          message={text.noMatchMessage}
        >
          <Button
            variant="tinted"
            icon="chatbubbles"
            label={text.askAssistant}
            onPress={() => onAsk(query)}
          />
        </EmptyState>
      ) : (
        <ScrollView
          key={query}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="gap-3 px-5 pb-6 pt-1"
        >
          {results ? (
            <ListGroup>
              {results.map(({ guideId, anchor, heading }) => (
                <ListRow
                  key={getGuideHref({ guideId, anchor })}
                  icon={GUIDE_ICONS[guideId]}
                  tone="primary"
                  title={heading}
                  detail={GUIDES[guideId].title}
                  onPress={() => openTarget({ guideId, anchor })}
                />
              ))}
            </ListGroup>
          ) : (
            GROUPS.map((group) => (
              <GuideList key={group} title={text.groups[group]} guideIds={GUIDE_GROUPS[group]} />
            ))
          )}
        </ScrollView>
      )}
    </>
  );
}
