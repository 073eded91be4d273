/** When the member acted: `ageMs` before the server received the write. */
export function getActionTime(receivedAt: Date, ageMs = 0): Date {
  return new Date(receivedAt.getTime() - ageMs);
}

/** "Last write wins" compares the times of actions. On a tie the later arrival wins. */
export function isLatestAction(actedAt: Date, previousActionAt: Date | null | undefined): boolean {
  return !previousActionAt || actedAt >= previousActionAt;
}
