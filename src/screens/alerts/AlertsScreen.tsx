import { MINUTE_MS } from '@boothline/domain';
import { type ReactElement, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { AlertRow } from '../../components/alerts/AlertRow';
import { PushPrompt } from '../../components/alerts/PushPrompt';
import { CardList } from '../../components/layout/CardList';
import { ListSkeleton } from '../../components/layout/ListSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { ErrorNotice } from '../../components/ui/Notice';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import { useAlerts, useMarkAllAlertsRead, useUnreadAlertCount } from '../../hooks/useAlerts';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useServerNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { strings } from '../../locales/en';
import { formatDay, formatUnreadCount } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';

function AlertsHeader(): ReactElement {
  const unreadCount = useUnreadAlertCount();
  const isOffline = useIsAppOffline();
  const markAllRead = useMarkAllAlertsRead();
  return (
    <View className="gap-1">
      <PushPrompt />
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <Text color="secondary">
          {unreadCount > 0
            ? strings.alerts.unread(formatUnreadCount(unreadCount))
            : strings.alerts.allRead}
        </Text>
        {unreadCount > 0 && (
          <Button
            variant="link"
            label={strings.alerts.markAllRead}
            isDisabled={isOffline}
            isLoading={markAllRead.isRunning}
            onPress={markAllRead.run}
          />
        )}
      </View>
      <ErrorNotice error={markAllRead.error} />
    </View>
  );
}

function AlertsContent(): ReactElement {
  const { items: alerts, error, isLoadingMore, loadMore } = useAlerts();
  const isOffline = useIsAppOffline();
  const now = useServerNow(MINUTE_MS);
  const refreshControl = useRefreshControl();

  if (error || !alerts) return <QueryFallback error={error} skeleton={<ListSkeleton />} />;
  if (alerts.length === 0) {
    return (
      <>
        <View className="px-5 pt-2">
          <PushPrompt />
        </View>
        <EmptyState
          icon="notifications"
          title={strings.alerts.emptyTitle}
          message={strings.alerts.emptyMessage}
        />
      </>
    );
  }
  return (
    <CardList
      items={alerts}
      getSectionTitle={(alert) => formatDay(alert.createdAt, now)}
      renderRow={(alert) => <AlertRow key={alert.id} alert={alert} />}
      ListHeaderComponent={AlertsHeader}
      ListFooterComponent={isLoadingMore && !isOffline ? <Spinner /> : null}
      onEndReached={loadMore}
      refreshControl={refreshControl}
    />
  );
}

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>): ReactElement {
  useLayoutEffect(() => {
    const renderSettingsButton = (): ReactElement => (
      <IconButton
        variant="plain"
        icon="options-outline"
        label={strings.alertSettings.title}
        onPress={() => navigation.navigate('AlertSettings')}
      />
    );
    navigation.setOptions({ headerRight: renderSettingsButton });
  }, [navigation]);

  return (
    <Screen>
      <AlertsContent />
    </Screen>
  );
}
