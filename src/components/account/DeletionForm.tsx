import { DELETION_CONFIRMATION, type Role } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useRequestDeletion } from '../../hooks/useOrganization';
import { strings } from '../../locales/en';
import { Button } from '../ui/Button';
import { ListGroup, ListRow, type ListRowProps } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface DeletionFormProps {
  /** Null for a user without an organization. */
  membership: { role: Role; organizationName: string } | null;
  isOffline?: boolean;
}

function listConsequences(membership: DeletionFormProps['membership']): ListRowProps[] {
  const { ownerItems, personalItem, staffItem } = strings.deletion;
  if (membership?.role === 'owner') {
    return [
      { icon: 'camera', tone: 'danger', ...ownerItems.booths },
      { icon: 'images', tone: 'danger', ...ownerItems.albums },
      { icon: 'color-palette', tone: 'danger', ...ownerItems.templates },
      { icon: 'people', tone: 'danger', ...ownerItems.team },
    ];
  }
  const account: ListRowProps = { icon: 'person', tone: 'danger', ...personalItem };
  return membership
    ? [account, { icon: 'business', ...staffItem(membership.organizationName) }]
    : [account];
}

/** Says what a deletion removes, and sends the request once the user has typed the confirmation. */
export function DeletionForm({ membership, isOffline = false }: DeletionFormProps): ReactElement {
  const requestDeletion = useRequestDeletion();
  const [confirmation, setConfirmation] = useState('');
  const isOwner = membership?.role === 'owner';
  const isConfirmed = confirmation.trim().toUpperCase() === DELETION_CONFIRMATION;

  return (
    <>
      <View className="gap-1 pb-1">
        <Text role="heading" variant="figure">
          {isOwner
            ? strings.deletion.ownerHeading(membership.organizationName)
            : strings.deletion.personalHeading}
        </Text>
        <Text color="secondary">{`${strings.deletion.warning} ${strings.deletion.timing}`}</Text>
      </View>
      <ListGroup>
        {listConsequences(membership).map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
      <View className="pt-2">
        <TextField
          label={strings.deletion.confirmationLabel}
          value={confirmation}
          onChangeText={setConfirmation}
          readOnly={requestDeletion.isRunning}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </View>
      <ErrorNotice error={requestDeletion.error} />
      <Button
        variant="destructive"
        label={isOwner ? strings.deletion.confirmOwner : strings.deletion.confirmPersonal}
        isDisabled={!isConfirmed || isOffline}
        isLoading={requestDeletion.isRunning}
        onPress={requestDeletion.run}
      />
    </>
  );
}
