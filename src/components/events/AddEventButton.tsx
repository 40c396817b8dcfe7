import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';

/** The next step from an empty day or list. Staff see nothing. */
export function AddEventButton({ day }: { day: string }): ReactElement | null {
  const navigation = useNavigation();
  const isOffline = useIsAppOffline();
  if (!useIsOwner()) return null;
  return (
    <Button
      variant="secondary"
      icon="add"
      label={strings.calendar.planEvent}
      isDisabled={isOffline}
      onPress={() => navigation.navigate('AddEvent', { day })}
    />
  );
}
