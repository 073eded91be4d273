import { SESSION_IDLE_DAYS, SIGN_IN_LINK_LIFETIME_MINUTES } from '@ferngate/domain/limits';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { ContactSection } from '../components/contact-section';
import { Layout } from '../components/layout';
import { DeletionEffects } from './delete-account-page';

/** Describes db/schema, the request log and the app's storage: change it when they change. */
export function PrivacyPage(): JSX.Element {
  return (
    <Layout
      title="Privacy"
      description="What Ferngate stores about you, who can see it, and how to erase it."
      canonicalPath="/privacy">
      <article class="prose stack">
        <h1>Privacy</h1>
        <p class="lead">
          You can search, read and navigate without an account. Ferngate has no analytics. This site
          sets no cookies, runs no scripts and loads nothing from other sites.
        </p>

        <h2>Your location</h2>
        <ul>
          <li>
            The app reads your location only if you allow it, and only while it is open. You can
            pick a place instead.
          </li>
          <li>
            The centre of a search, or the part of the map in view, is sent to our server to answer
            it. The server does not store or log it.
          </li>
          <li>
            A corner or an entrance that you add where you stand becomes public when you save it.
          </li>
        </ul>

        <h2>What we store about everyone</h2>
        <ul>
          <li>
            The server logs the time, kind, outcome and duration of each request, without your IP
            address, your identity or what you searched for.
          </li>
          <li>
            To limit abuse, we count sign-in e-mails, failed sign-ins and saved trips under a hash
            of the IP or e-mail address. A count is deleted about an hour after its last use.
          </li>
          <li>
            When you ask for an e-mail to sign in or to delete your account, we store the address
            with a hash of the link and the code. They expire after {SIGN_IN_LINK_LIFETIME_MINUTES}{' '}
            minutes, and are deleted soon after.
          </li>
        </ul>

        <h2>What we store about members</h2>
        <ul>
          <li>
            <strong>Private:</strong> your e-mail address, a hash of your password if you set one,
            when you joined, your favourites and their notes, the stars you gave, and the members
            you blocked. If you remove a rating or a favourite, we keep a dated mark, so that
            another of your devices can’t bring it back.
          </li>
          <li>
            <strong>Public:</strong> your comments, with your display name, and the areas and
            entrances you add. Each carries your account’s random id, so they can be linked to each
            other. Your stars show only in an area’s totals.
          </li>
          <li>
            <strong>For moderators:</strong> your reports and their notes, a copy of anything of
            yours as it was when reported, whether you are suspended, and a log of what moderators
            did.
          </li>
          <li>
            <strong>To run the service:</strong> a hash of each device’s sign-in token with when it
            was made and last used, until you sign out or leave it unused for {SESSION_IDLE_DAYS}{' '}
            days, and the times of your latest posts, for about a day.
          </li>
        </ul>

        <h2>On your phone</h2>
        <p>
          The app keeps your sign-in token in the phone’s secure storage. To work offline, it also
          stores your filters, recent places and searches, the areas you viewed, your account
          details, favourites, saved trips, drafts and unsent changes. Signing out removes all but
          your filters, recent places and saved trips. Your phone’s own backup may include what the
          app stores.
        </p>

        <h2>Other companies</h2>
        <ul>
          <li>
            Our e-mail provider handles your address to deliver the e-mails you ask for. We send no
            others.
          </li>
          <li>
            Navigate passes an entrance’s position and name to your map app, or to Apple Maps or
            Google Maps, under their terms.
          </li>
          <li>
            If your version of the app shows a street map or advertisements, their provider sees
            your phone’s requests for them. Ferngate gives it nothing from your account.
          </li>
        </ul>

        <h2>A copy, and deletion</h2>
        <p>
          In the app’s Profile you can download your account’s details and everything you have
          added, and delete your account. You can also <a href="/delete-account">delete it here</a>,
          without the app. It happens at once:
        </p>
        <DeletionEffects />
        <p>
          The moderators’ log, and their copies of any reported text that you leave behind, stay
          without your name or address.
        </p>
        <ContactSection />
      </article>
    </Layout>
  );
}
