import { DAY_MS, DEFAULT_ORGANIZATION_NAME } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { ServiceError } from '../../services/serviceError';
import {
  applyChange,
  fillField,
  getButton,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../../testing/renderApp';

function createInvitation(expiresAt = Date.now() + DAY_MS) {
  return { id: 'invitation1', email: 'new@example.com', sentAt: Date.now(), expiresAt };
}

async function openTeam(options = {}) {
  const fake = await renderApp({ staffEmails: ['sam@example.com'], ...options });
  await pressButton('Account');
  await pressButton(/Team/);
  return fake;
}

async function submitInvitation(email: string) {
  await fillField('Their email', email);
  await pressButton('Send invitation');
}

test('invites the normalized address and lists it', async () => {
  const { services } = await openTeam();
  await submitInvitation(' New@Example.com ');

  expect(services.team.inviteMember).toHaveBeenCalledWith('new@example.com');
  expect(getButton(/new@example.com/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their email')).toHaveDisplayValue('');
});

test('refuses a malformed address at the field', async () => {
  const { services } = await openTeam();
  await submitInvitation('new@');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(services.team.inviteMember).not.toHaveBeenCalled();
});

test("shows the server's refusal and keeps the address", async () => {
  const { services } = await openTeam();
  services.team.inviteMember.mockRejectedValue(new ServiceError('inviteeHasFleet', ''));
  await submitInvitation('new@example.com');

  expect(screen.getByText(/already runs another fleet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their email')).toHaveDisplayValue('new@example.com');
});

test('resends an expired invitation', async () => {
  const { services } = await openTeam({ sentInvitations: [createInvitation(0)] });
  await pressButton(/Expired/);
  await pressButton('Resend invitation');

  expect(services.team.resendInvitation).toHaveBeenCalledWith('invitation1');
  expect(screen.getByText('Invitation sent to new@example.com')).toBeOnTheScreen();
});

test('cancels an invitation', async () => {
  await openTeam({ sentInvitations: [createInvitation()] });
  await pressButton(/new@example.com/);
  await pressButton('Cancel invitation');

  expect(screen.queryByRole('button', { name: /new@example.com/ })).toBeNull();
});

test('removes a member and keeps the album links by default', async () => {
  const { services } = await openTeam();
  await pressButton(/sam@example.com/);
  await pressButton('Remove from team');

  expect(screen.getByText('sam@example.com removed')).toBeOnTheScreen();
  expect(services.team.removeMember).toHaveBeenCalledWith('staff1');
  expect(services.team.renewAlbumLinks).not.toHaveBeenCalled();
});

test('repeats a renewal of the album links that failed after the removal', async () => {
  const { services } = await openTeam();
  services.team.renewAlbumLinks.mockRejectedValueOnce(new ServiceError('unreachable', ''));
  await pressButton(/sam@example.com/);
  await toggleSwitch('Renew album links');
  await pressButton('Remove from team');
  expect(screen.getByText(/haven’t been renewed yet/)).toBeOnTheScreen();

  services.team.removeMember.mockRejectedValue(new ServiceError('memberNotFound', ''));
  await pressButton('Try again');

  expect(screen.getByText('sam@example.com removed, and album links renewed')).toBeOnTheScreen();
});

test('offers Retry when the invitations do not load', async () => {
  const { services } = await renderApp();
  services.team.listSentInvitations.mockRejectedValue(new ServiceError('unreachable', ''));
  await pressButton('Account');
  await pressButton(/Team/);

  services.team.listSentInvitations.mockResolvedValue([createInvitation()]);
  await pressButton('Retry');

  expect(getButton(/new@example.com/)).toBeOnTheScreen();
});

test('disables every write while offline', async () => {
  const { setNetworkConnected } = await openTeam();
  await applyChange(() => setNetworkConnected(false));

  expect(getButton('Send invitation')).toBeDisabled();
  expect(screen.queryByRole('button', { name: /sam@example.com/ })).toBeNull();
});

test('asks for the company name while it is the default', async () => {
  const { sources } = await openTeam();
  expect(screen.queryByText('Name your company first')).not.toBeOnTheScreen();
  await applyChange(() =>
    sources.organization.emit({ ...sources.organization.data, name: DEFAULT_ORGANIZATION_NAME }),
  );
  await pressButton(/Name your company first/);

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue(DEFAULT_ORGANIZATION_NAME);
});
