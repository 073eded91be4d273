import { SIGN_IN_CODE_LENGTH, SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import { FORMER_MEMBER_NAME } from '@ferngate/domain/schemas/comment';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { NoticeLayout } from '../components/layout';
import { TextField } from '../components/text-field';

/** The fields as typed, so that a refused form loses nothing. */
export interface DeletionForm {
  email: string;
  code: string;
  deleteComments: boolean;
}

export function DeletionEffects(): JSX.Element {
  return (
    <ul>
      <li>
        Your e-mail address, name, password, ratings, favourites and blocks are erased, and every
        device is signed out.
      </li>
      <li>
        Your comments stay, signed “{FORMER_MEMBER_NAME}”, unless you choose to delete them too.
      </li>
      <li>
        Areas and entrances you added stay, with no link to you. So do your reports, without your
        notes.
      </li>
    </ul>
  );
}

export function DeletionRequestPage({
  email,
  error,
}: {
  email?: string;
  error?: string;
}): JSX.Element {
  return (
    <NoticeLayout title="Delete your account" canonicalPath="/delete-account">
      <DeletionEffects />
      <form class="stack" method="post" action="/delete-account">
        <TextField
          name="email"
          label="E-mail address"
          type="email"
          autocomplete="email"
          required
          value={email}
          error={error}
        />
        <button class="button">Send me a code</button>
      </form>
      <p class="muted">Nothing is deleted until you enter the code.</p>
    </NoticeLayout>
  );
}

export function DeletionCodePage({
  form,
  error,
}: {
  form: DeletionForm;
  error?: string;
}): JSX.Element {
  return (
    <NoticeLayout title="Check your e-mail">
      <p>
        If <strong>{form.email}</strong> has an account, we have sent it a code. It works for{' '}
        {SIGN_IN_LINK_LIFETIME_MINUTES} minutes.
      </p>
      <form class="stack" method="post" action="/delete-account/confirm">
        <input type="hidden" name="email" value={form.email} />
        <TextField
          name="code"
          label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          value={form.code}
          error={error}
        />
        <label class="option">
          <input type="checkbox" name="deleteComments" value="true" checked={form.deleteComments} />
          Also delete my comments
        </label>
        <button class="button destructive">Delete my account</button>
      </form>
      <p class="muted">
        This can’t be undone. No e-mail? <a href="/delete-account">Ask for a new code</a>.
      </p>
    </NoticeLayout>
  );
}

export function DeletionDonePage(): JSX.Element {
  return (
    <NoticeLayout title="Your account is deleted">
      <p>You can still find areas and their ways in without one.</p>
      <a class="button" href="/explore">
        Find an area
      </a>
    </NoticeLayout>
  );
}
