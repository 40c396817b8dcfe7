import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getInvitationRefusal, getTeamSize, MAX_TEAM_SIZE, type Team } from './team';

const TEAM: Team = {
  memberEmails: ['owner@example.com'],
  invitations: [{ email: 'invited@example.com', expiresAt: 100 }],
};

test.each([
  ['owner@example.com', 0, 'alreadyMember'],
  ['invited@example.com', 99, 'alreadyInvited'],
  ['invited@example.com', 100, null],
  ['new@example.com', 0, null],
])('inviting %s at time %i gives %s', (email, now, expected) => {
  expect(getInvitationRefusal(TEAM, email, now)).toBe(expected);
});

test('any sequence of invitations fills the team up to its limit, without duplicates', () => {
  const indexes = fc.array(fc.nat(2 * MAX_TEAM_SIZE), { maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(indexes, (addressIndexes) => {
      const team: Team = { memberEmails: ['owner@example.com'], invitations: [] };
      for (const email of addressIndexes.map((index) => `${index}@example.com`)) {
        if (!getInvitationRefusal(team, email, 0)) team.invitations.push({ email, expiresAt: 1 });
      }

      expect(getTeamSize(team, 0)).toBe(Math.min(MAX_TEAM_SIZE, 1 + new Set(addressIndexes).size));
    }),
  );
});
