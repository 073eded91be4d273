import { renderUnicodeCompact } from 'uqr';
import { TEST_LOGINS, TEST_PASSWORD } from './test-logins';

const LABEL_WIDTH = 12;

/** Omits the rows that have no value. */
function printSection(heading: string, rows: [label: string, value: string][]): void {
  const lines = rows
    .filter(([, value]) => value)
    .map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`);
  console.log(['', heading, ...lines].join('\n'));
}

export function printStartSummary(heading: string, details: Record<string, string>): void {
  printSection(heading, Object.entries(details));
  printSection(
    `Test logins, each with the password ${TEST_PASSWORD}`,
    TEST_LOGINS.map(({ role, email }) => [role, email])
  );
  console.log(
    '\nNo mail is sent: sign-in links and codes are printed here. Ctrl-C stops everything.\n'
  );
}

export function printPhoneLink(url: string): void {
  console.log(`${renderUnicodeCompact(url)}\nScan this to open ${url} in Expo Go.\n`);
}

export function printMail({ to, link, code }: { to: string; link: string; code: string }): void {
  printSection(`Mail to ${to}`, Object.entries({ Link: link, Code: code }));
}
