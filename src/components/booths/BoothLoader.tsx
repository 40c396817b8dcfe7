import type { Booth } from '@boothline/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBooth } from '../../hooks/useBooth';
import { strings } from '../../locales/en';
import type { WithId } from '../../services/subscription';
import { QueryFallback } from '../layout/QueryFallback';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

function BoothSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-3">
        <SkeletonBlock className="h-6 w-1/2" />
        <SkeletonBlock className="h-20" />
        <SkeletonBlock className="h-32" />
      </View>
    </Skeleton>
  );
}

interface BoothLoaderProps {
  boothId: string;
  children(booth: WithId<Booth>): ReactElement;
}

/** Renders `children` with the booth, or the reason why there is none. */
export function BoothLoader({ boothId, children }: BoothLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { data: booth, error } = useBooth(boothId);
  if (error || booth === undefined)
    return <QueryFallback error={error} skeleton={<BoothSkeleton />} />;
  if (booth) return children(booth);

  return (
    <EmptyState
      icon="trash"
      tone="neutral"
      title={strings.booth.deletedTitle}
      message={strings.booth.deletedMessage}
    >
      <Button
        label={strings.booth.backToFleet}
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    </EmptyState>
  );
}
