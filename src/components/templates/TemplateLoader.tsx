import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTemplate } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import type { TemplateItem } from '../../services/templates/templateItems';
import { QueryFallback } from '../layout/QueryFallback';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { ConflictNotices } from './ConflictNotices';

function TemplateSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-3">
        <SkeletonBlock className="h-72" />
        <SkeletonBlock className="h-6 w-1/2" />
        <SkeletonBlock className="h-12" />
      </View>
    </Skeleton>
  );
}

interface TemplateLoaderProps {
  templateId: string;
  children(item: TemplateItem): ReactElement;
}

/** Renders `children` with the template, or the reason why there is none. */
export function TemplateLoader({ templateId, children }: TemplateLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { item, error } = useTemplate(templateId);
  if (item) return children(item);
  if (item === undefined) return <QueryFallback error={error} skeleton={<TemplateSkeleton />} />;

  const text = strings.templates;
  return (
    <>
      <View className="px-5 pt-3">
        <ConflictNotices templateId={templateId} />
      </View>
      <EmptyState
        icon="trash"
        tone="neutral"
        title={text.deletedTitle}
        message={text.deletedMessage}
      >
        <Button
          label={text.back}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Templates' }))}
        />
      </EmptyState>
    </>
  );
}
