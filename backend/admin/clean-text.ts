import { stripVTControlCharacters } from 'node:util';

/** Replaces control characters and runs of white space with one space. */
export function cleanText(text: string | undefined): string {
  return stripVTControlCharacters(text ?? '')
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ')
    .trim()
    .normalize();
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
