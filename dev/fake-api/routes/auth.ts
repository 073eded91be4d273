import { generateSignInCode, generateToken } from '@ferngate/backend/core/secrets';
import { createRuleError, createUnauthorizedError } from '@ferngate/domain/errors';
import { MAX_WRONG_CODES, SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import {
  linkRequestSchema,
  passwordSignInSchema,
  redeemRequestSchema,
  type RedeemRequest,
} from '@ferngate/domain/schemas/account';
import { createFakeRouter, parseBody, requireSession } from '../context';
import { addMember, findMemberByEmail, startSession } from '../members';
import { CLIENT_KEY, consumeRateLimit, limitFailures } from '../rate-limits';
import type { FakeState, SignInLink } from '../state';

function getLink(state: FakeState, { token, email, code }: RedeemRequest): SignInLink {
  const liveLinks = [...state.signInLinks].filter(
    (link) => state.measureAgeMinutes(link.createdAt) < SIGN_IN_LINK_LIFETIME_MINUTES
  );
  if (token) {
    const link = liveLinks.find((candidate) => candidate.token === token);
    if (link) return link;
    throw createUnauthorizedError('This link has expired or was already used. Ask for a new one');
  }

  const candidates = liveLinks.filter(
    (link) => link.email === email && link.wrongCodeCount < MAX_WRONG_CODES
  );
  const link = candidates.find((candidate) => candidate.code === code);
  if (link) return link;
  for (const candidate of candidates) candidate.wrongCodeCount += 1;
  throw createUnauthorizedError('This code is wrong or has expired');
}

export const authRoutes = createFakeRouter();

authRoutes.post('/auth/link', async (c) => {
  const { state } = c.var;
  const { email } = await parseBody(c, linkRequestSchema);
  consumeRateLimit(state, 'signInMailsPerEmail', email);
  consumeRateLimit(state, 'signInMailsPerIp', CLIENT_KEY);

  const mail = { email, token: generateToken(), code: generateSignInCode() };
  state.signInLinks.add({ ...mail, wrongCodeCount: 0, createdAt: state.getNow() });
  state.options.onSignInMail?.(mail);
  return c.body(null, 202);
});

authRoutes.post('/auth/redeem', async (c) => {
  const { state } = c.var;
  const { displayName, ...credentials } = await parseBody(c, redeemRequestSchema);
  const link = limitFailures(state, 'failedSignIns', CLIENT_KEY, () => getLink(state, credentials));
  const existingMember = findMemberByEmail(state, link.email);
  if (!existingMember && !displayName) {
    throw createRuleError('displayName', 'Choose a name to finish joining', 'name_required');
  }

  state.signInLinks.delete(link);
  const member = existingMember ?? addMember(state, { email: link.email, displayName });
  return c.json(startSession(state, member, { createdByLink: true }));
});

authRoutes.post('/auth/password', async (c) => {
  const { state } = c.var;
  const { email, password } = await parseBody(c, passwordSignInSchema);
  const session = limitFailures(state, 'failedSignIns', CLIENT_KEY, () =>
    limitFailures(state, 'wrongPasswords', email, () => {
      const member = findMemberByEmail(state, email);
      if (member?.password !== password)
        throw createUnauthorizedError('Wrong e-mail address or password');
      return startSession(state, member);
    })
  );
  return c.json(session);
});

authRoutes.post('/auth/signout', (c) => {
  c.var.state.sessions.delete(requireSession(c, 'member').token);
  return c.body(null, 204);
});
