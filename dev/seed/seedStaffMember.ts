import type { EmulatorHosts } from '../backend/emulators';
import type { DevelopmentHost } from '../backend/developmentHost';
import { type OperatorClient, signInOperator } from '../backend/operatorClient';

export const DEMO_STAFF_EMAIL = 'staff@boothline.test';

type SeedHost = Pick<DevelopmentHost, 'auth' | 'url'> & { emulators: EmulatorHosts };

/** Has `ownerEmail` invite `email`, which signs in and accepts, unless it already has an account. */
export async function seedStaffMember(
  { auth, url, emulators }: SeedHost,
  ownerEmail: string,
  email: string,
): Promise<void> {
  const { users } = await auth.getUsers([{ email }]);
  if (users.length > 0) return;

  async function runAs<Result>(
    operatorEmail: string,
    operation: (operator: OperatorClient) => Promise<Result>,
  ): Promise<Result> {
    const operator = await signInOperator({ hostUrl: url, ...emulators }, operatorEmail);
    return operation(operator).finally(operator.close);
  }

  const invitation = await runAs(ownerEmail, (owner) => owner.call('inviteMember', { email }));
  await runAs(email, (invitee) => invitee.call('acceptInvitation', invitation));
}
