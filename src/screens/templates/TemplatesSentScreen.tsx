import { type Booth, MINUTE_MS } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { CardList } from '../../components/layout/CardList';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { DeliveryRow } from '../../components/templates/DeliveryRow';
import { ScreenFooter } from '../../components/templates/ScreenFooter';
import { TemplatePicker } from '../../components/templates/TemplatePicker';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup, ListRow } from '../../components/ui/List';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useDeliveries, useTemplate } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import type { WithId } from '../../services/subscription';

const text = strings.templateDelivery;

function CurrentTemplate({ booth }: { booth: Booth }): ReactElement | null {
  const navigation = useNavigation();
  const current = booth.templates?.current;
  const saved = useTemplate(current?.templateId ?? null).item?.saved;
  if (!current) return null;

  const { templateId, name, format, revision, eventId } = current;
  const source = eventId === null ? undefined : text.forEvent;
  return (
    <View className="pb-2">
      <ListGroup title={text.onBooth}>
        {saved ? (
          <TemplateRow
            name={saved.name}
            layout={saved.layout}
            detail={revision < saved.revision ? text.outdated : source}
            onPress={() => navigation.navigate('TemplateDetail', { templateId })}
          />
        ) : (
          <ListRow icon="color-palette" title={name} detail={strings.templates.formats[format]} />
        )}
      </ListGroup>
    </View>
  );
}

function DeliveryHistory({ booth }: { booth: WithId<Booth> }): ReactElement {
  const { data, error } = useDeliveries({ field: 'boothId', value: booth.id });
  const now = useServerNow(MINUTE_MS);
  const refreshControl = useRefreshControl();
  const placeholder =
    data && !error ? (
      <EmptyState
        icon="color-palette"
        title={text.sentEmptyTitle}
        message={text.sentEmptyMessage}
      />
    ) : (
      <QueryFallback error={error} skeleton={<ListSkeleton />} />
    );
  if (!booth.templates?.current && (error || !data?.length))
    return <View className="flex-1">{placeholder}</View>;

  return (
    <CardList
      items={error ? [] : (data ?? [])}
      getSectionTitle={() => text.sentHistory}
      renderRow={(delivery) => (
        <DeliveryRow title={delivery.templateName} delivery={delivery} now={now} />
      )}
      ListHeaderComponent={<CurrentTemplate booth={booth} />}
      ListEmptyComponent={placeholder}
      refreshControl={refreshControl}
    />
  );
}

export function TemplatesSentScreen({
  navigation,
  route,
}: RootScreenProps<'TemplatesSent'>): ReactElement {
  const { boothId } = route.params;
  const isOffline = useIsAppOffline();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Screen>
      <BoothLoader boothId={boothId}>
        {(booth) => (
          <>
            <DeliveryHistory booth={booth} />
            <ScreenFooter>
              <Button
                icon="send"
                label={text.sendOne}
                isDisabled={isOffline}
                onPress={() => setIsPicking(true)}
              />
            </ScreenFooter>
          </>
        )}
      </BoothLoader>
      {isPicking && (
        <TemplatePicker
          onSelect={(templateId) =>
            navigation.navigate('SendTemplate', { templateId, boothIds: [boothId] })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
