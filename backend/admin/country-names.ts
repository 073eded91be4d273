const regionNames = new Intl.DisplayNames('en-GB', { type: 'region' });

/** Returns the English name for an ISO 3166-1 alpha-2 code, or null for any other text. */
export function getCountryName(code: string | undefined): string | null {
  return code && /^[A-Z]{2}$/.test(code) ? (regionNames.of(code) ?? null) : null;
}
