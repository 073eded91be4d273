import { stripVTControlCharacters } from 'node:util';
import { decodeHTML } from 'entities';

const BLOCK_TAG_PATTERN = /<\/?(br|p|div|li|h[1-6])\b[^<>]*>/gi;
const TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

/** Replaces control characters and runs of white space with one space. */
export function cleanText(text: string | undefined): string {
  return stripVTControlCharacters(text ?? '')
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim()
    .normalize();
}

export function convertHtmlToText(html: string): string {
  return cleanText(decodeHTML(html.replace(BLOCK_TAG_PATTERN, ' ').replace(TAG_PATTERN, '')));
}

/** Shortens `text` to `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength
    ? text
    : `${codePoints
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}
