import { SIGN_IN_CODE_LENGTH, SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../components/icon';
import { NoticeLayout } from '../components/layout';
import { useSettings } from '../render';

/** Hands the token to the app and never looks it up, so a mail scanner cannot use up the link. */
export function SignInPage({ token }: { token: string | undefined }): JSX.Element {
  const { APP_URL } = useSettings();
  return (
    <NoticeLayout title="Sign in to Ferngate">
      {token ? (
        <>
          <p>
            Finish signing in from the app. This link works once, for{' '}
            {SIGN_IN_LINK_LIFETIME_MINUTES} minutes.
          </p>
          <a class="button" href={`${APP_URL}sign-in?${new URLSearchParams({ token })}`}>
            <Icon name="cellphone" />
            Open in Ferngate
          </a>
        </>
      ) : (
        <p>This link is incomplete. Open it again from the e-mail, or ask the app for a new one.</p>
      )}
      <p class="muted">
        Is Ferngate on another device? Type the {SIGN_IN_CODE_LENGTH}-digit code from the e-mail
        into the app there.
      </p>
    </NoticeLayout>
  );
}
