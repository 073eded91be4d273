import { ApiError, createValidationError } from '@ferngate/domain/errors';
import { linkRequestSchema, signInCodeSchema } from '@ferngate/domain/schemas/account';
import { Hono } from 'hono';
import { z } from 'zod';
import { getClientAddress } from '../api/client-address';
import type { AppContext, AppEnv } from '../api/context';
import { deleteAccountByCode } from '../services/account-deletion';
import { requestSignInMail } from '../services/sign-in-mail';
import {
  DeletionCodePage,
  DeletionDonePage,
  DeletionRequestPage,
  type DeletionForm,
} from './pages/delete-account-page';
import { sendPage, sendPrivatePage } from './render';

const confirmationSchema = linkRequestSchema.extend({
  code: signInCodeSchema,
  deleteComments: z.boolean(),
});

async function readForm(c: AppContext): Promise<DeletionForm> {
  const fields = new URLSearchParams(await c.req.text());
  return {
    email: fields.get('email') ?? '',
    code: fields.get('code') ?? '',
    deleteComments: fields.get('deleteComments') === 'true',
  };
}

/** Returns what to show at the form's field. Rethrows a fault, which gets the error page. */
function toRefusal(error: unknown): { message: string; status: number } {
  const apiError = error instanceof z.ZodError ? createValidationError(error) : error;
  if (!(apiError instanceof ApiError)) throw error;
  // A 401 would promise the browser an HTTP authentication challenge.
  return { message: apiError.message, status: apiError.status === 401 ? 422 : apiError.status };
}

export const deleteAccountRoutes = new Hono<AppEnv>();

deleteAccountRoutes.get('/', (c) => sendPage(c, <DeletionRequestPage />));

deleteAccountRoutes.post('/', async (c) => {
  const form = await readForm(c);
  try {
    const { email } = linkRequestSchema.parse(form);
    await requestSignInMail(c.var.db, {
      email,
      purpose: 'delete_account',
      clientAddress: getClientAddress(c),
    });
  } catch (error) {
    const { message, status } = toRefusal(error);
    return sendPrivatePage(c, <DeletionRequestPage email={form.email} error={message} />, status);
  }
  return sendPrivatePage(c, <DeletionCodePage form={form} />);
});

deleteAccountRoutes.post('/confirm', async (c) => {
  const form = await readForm(c);
  try {
    await deleteAccountByCode(c.var.db, {
      ...confirmationSchema.parse(form),
      clientAddress: getClientAddress(c),
    });
  } catch (error) {
    const { message, status } = toRefusal(error);
    return sendPrivatePage(c, <DeletionCodePage form={form} error={message} />, status);
  }
  return c.redirect('/delete-account/done', 303);
});

deleteAccountRoutes.get('/confirm', (c) => c.redirect('/delete-account'));
deleteAccountRoutes.get('/done', (c) => sendPage(c, <DeletionDonePage />));
