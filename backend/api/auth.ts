import {
  linkRequestSchema,
  passwordSignInSchema,
  redeemRequestSchema,
  sessionSchema,
} from '@ferngate/domain/schemas/account';
import { createRoute } from '@hono/zod-openapi';
import { redeemLink } from '../services/link-sign-in';
import { signInWithPassword } from '../services/passwords';
import { deleteSession } from '../services/sessions';
import { requestSignInMail } from '../services/sign-in-mail';
import { getClientAddress } from './client-address';
import { getActor } from './context';
import {
  createRouter,
  describeBody,
  describeJson,
  ERROR_RESPONSES,
  requireAccess,
} from './route-helpers';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/link',
    summary: 'Send a sign-in link and code',
    request: { body: describeBody(linkRequestSchema) },
    responses: {
      202: { description: 'Queued, whether or not the address has an account' },
      ...ERROR_RESPONSES,
    },
  }),
  async (c) => {
    await requestSignInMail(c.var.db, {
      email: c.req.valid('json').email,
      purpose: 'sign_in',
      clientAddress: getClientAddress(c),
    });
    return c.body(null, 202);
  }
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/redeem',
    summary: 'Sign in with a link’s token or its code',
    request: { body: describeBody(redeemRequestSchema) },
    responses: { 200: describeJson('The new session', sessionSchema), ...ERROR_RESPONSES },
  }),
  async (c) => c.json(await redeemLink(c.var.db, c.req.valid('json'), getClientAddress(c)), 200)
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/password',
    summary: 'Sign in with a password',
    request: { body: describeBody(passwordSignInSchema) },
    responses: { 200: describeJson('The new session', sessionSchema), ...ERROR_RESPONSES },
  }),
  async (c) =>
    c.json(await signInWithPassword(c.var.db, c.req.valid('json'), getClientAddress(c)), 200)
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'End this session',
    ...requireAccess('member'),
    responses: { 204: { description: 'Signed out' }, ...ERROR_RESPONSES },
  }),
  async (c) => {
    await deleteSession(c.var.db, getActor(c));
    return c.body(null, 204);
  }
);
