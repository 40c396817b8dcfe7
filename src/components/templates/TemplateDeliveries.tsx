import { MINUTE_MS } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsAppOffline, useRefresh } from '../../hooks/useConnection';
import { useBoothNames } from '../../hooks/useFleet';
import { useServerNow } from '../../hooks/useNow';
import { useDeliveries } from '../../hooks/useTemplates';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { DeliveryRow } from './DeliveryRow';

/** The latest delivery of a template to each booth. */
export function TemplateDeliveries({ templateId }: { templateId: string }): ReactElement {
  const { data, error } = useDeliveries({ field: 'templateId', value: templateId });
  const booths = useBoothNames();
  const now = useServerNow(MINUTE_MS);
  const isOffline = useIsAppOffline();
  const { isRefreshing, refresh } = useRefresh();
  const text = strings.templateDelivery;
  const deliveries = data?.filter(
    ({ boothId }, index) => data.findIndex((other) => other.boothId === boothId) === index,
  );

  function renderPlaceholder(): ReactElement {
    if (error) {
      return (
        <>
          <ErrorNotice error={error} />
          <Button
            variant="link"
            label={strings.common.retry}
            isLoading={isRefreshing}
            onPress={refresh}
          />
        </>
      );
    }
    if (data || isOffline)
      return <Text color="secondary">{data ? text.noDeliveries : text.deliveriesOffline}</Text>;
    return (
      <Skeleton>
        <SkeletonBlock className="h-5 w-3/5" />
      </Skeleton>
    );
  }

  return (
    <ListGroup title={text.deliveries}>
      {deliveries?.map((delivery) => (
        <DeliveryRow
          key={delivery.id}
          title={booths.find(({ id }) => id === delivery.boothId)?.name ?? text.deletedBooth}
          delivery={delivery}
          now={now}
        />
      ))}
      {(error || !deliveries?.length) && <View className="p-4">{renderPlaceholder()}</View>}
    </ListGroup>
  );
}
