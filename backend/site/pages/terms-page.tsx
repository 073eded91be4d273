import { COMMUNITY_RULES } from '@ferngate/domain/community-rules';
import { AUTO_HIDE_REPORT_COUNT } from '@ferngate/domain/limits';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { ContactSection } from '../components/contact-section';
import { Layout } from '../components/layout';

export function TermsPage(): JSX.Element {
  return (
    <Layout
      title="Community rules"
      description="What members may post on Ferngate, and how it is moderated."
      canonicalPath="/terms">
      <article class="prose stack">
        <h1>Community rules</h1>
        <p class="lead">Every member accepts these rules when they create an account.</p>
        <ol>
          {COMMUNITY_RULES.map((rule) => (
            <li>{rule}</li>
          ))}
        </ol>

        <h2>If something breaks them</h2>
        <ul>
          <li>Report the area or comment in the app. Only moderators see who reported it.</li>
          <li>
            A comment that {AUTO_HIDE_REPORT_COUNT} members report is hidden until a moderator
            reviews it.
          </li>
          <li>
            Block a member from one of their comments, and the app stops showing you their comments.
            You can unblock them from Profile.
          </li>
        </ul>

        <h2>What moderators do</h2>
        <ul>
          <li>
            They hide and restore areas and comments, remove wrong entrances and merge duplicate
            areas. Each action is logged.
          </li>
          <li>You can still see anything of yours that is hidden. It is labelled as hidden.</li>
          <li>A suspended member can read, keep favourites and delete their account.</li>
        </ul>

        <h2>Out of doors</h2>
        <p>
          Areas and entrances come from members and from open data, and may be wrong or out of date.
          A place on Ferngate gives you no right of access. Follow the signs on the ground.
        </p>
        <ContactSection />
      </article>
    </Layout>
  );
}
