import type { JSX } from 'hono/jsx/jsx-runtime';
import { useSettings } from '../render';

export function ContactSection(): JSX.Element | null {
  const { CONTACT_EMAIL } = useSettings();
  if (!CONTACT_EMAIL) return null;
  return (
    <>
      <h2>Contact</h2>
      <p>
        Write to <a href={`mailto:${CONTACT_EMAIL}`}>{CONTACT_EMAIL}</a> with any question or
        complaint.
      </p>
    </>
  );
}
