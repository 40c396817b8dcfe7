import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOwner } from '../../hooks/useSession';
import { useDraftStore, useTemplates } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { searchByName } from '../../services/booths/fleetFilter';
import type { TemplateItem } from '../../services/templates/templateItems';
import { GuideLink } from '../help/GuideLink';
import { QueryFallback } from '../layout/QueryFallback';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { ConflictNotices } from './ConflictNotices';
import { TemplateCard, TemplateGrid, TemplateGridSkeleton } from './TemplateCard';

const SEARCH_MIN_TEMPLATE_COUNT = 9;
const STATUS_TONES = {
  draft: 'neutral',
  pending: 'primary',
  waiting: 'warning',
  failed: 'danger',
} as const;

function SyncBadge({ id, status }: Pick<TemplateItem, 'id' | 'status'>): ReactElement | null {
  const isOffline = useIsAppOffline();
  const isConflictCopy = useStore(useDraftStore(), ({ conflicts }) => id in conflicts);
  if (status === 'saved')
    return isConflictCopy ? <Badge label={strings.templates.myVersion} tone="warning" /> : null;
  const shownStatus = status === 'pending' && isOffline ? 'waiting' : status;
  return <Badge label={strings.templates.statuses[shownStatus]} tone={STATUS_TONES[shownStatus]} />;
}

/** The company's templates, and the drafts on this phone. */
export function MyTemplates(): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const refreshControl = useRefreshControl();
  const { items, isLoaded, error } = useTemplates();
  const [searchText, setSearchText] = useState('');
  const text = strings.templates;

  if (items.length === 0 && (error || !isLoaded))
    return <QueryFallback error={error} skeleton={<TemplateGridSkeleton />} />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="color-palette"
        title={text.emptyTitle}
        message={isOwner ? text.emptyMessage : text.emptyStaffMessage}
      >
        {isOwner && (
          <Button
            icon="sparkles"
            label={text.create}
            onPress={() => navigation.navigate('TemplateGenerator')}
          />
        )}
        <GuideLink topic="templates" />
      </EmptyState>
    );
  }

  const header = (
    <View className="gap-2 px-1.5 pb-2">
      <ErrorNotice error={error} />
      <ConflictNotices />
      {(items.length >= SEARCH_MIN_TEMPLATE_COUNT || searchText !== '') && (
        <TextField
          variant="search"
          icon="search"
          label={strings.common.search}
          placeholder={strings.common.search}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
        />
      )}
    </View>
  );
  return (
    <TemplateGrid
      items={searchByName(items, searchText)}
      renderCard={({ id, name, layout, status }) => (
        <TemplateCard
          name={name}
          layout={layout}
          badge={<SyncBadge id={id} status={status} />}
          onPress={() => navigation.navigate('TemplateDetail', { templateId: id })}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          tone="neutral"
          title={strings.common.noMatchTitle}
          message={strings.common.noMatchMessage}
        />
      }
      refreshControl={refreshControl}
    />
  );
}
