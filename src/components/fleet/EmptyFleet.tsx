import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { GuideLink } from '../help/GuideLink';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function EmptyFleet(): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  return (
    <EmptyState
      icon="camera"
      title={strings.fleet.emptyTitle}
      message={isOwner ? strings.fleet.emptyMessage : strings.fleet.emptyStaffMessage}
    >
      {isOwner && (
        <Button
          label={strings.fleet.addBooth}
          icon="add"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddBooth', {})}
        />
      )}
      <GuideLink topic="firstBooth" />
    </EmptyState>
  );
}
