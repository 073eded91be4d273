import { ApiError } from '@ferngate/domain/errors';
import {
  isCommentChange,
  isPendingEntry,
  type Change,
  type OutboxEntry,
} from '@/services/outbox/change';

/** How long a member, or an unrelated change, waits for a slow request, which then carries on. */
export const MAX_WAIT_MS = 5000;

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** What a change reads or writes. A move also depends on the neighbour that it names. */
function listResources(change: Change): (string | null)[] {
  if (isCommentChange(change)) return [change.areaId, change.commentId];
  if (change.kind === 'saveFavourite' && change.after !== undefined)
    return [change.areaId, change.after];
  return [change.areaId];
}

function areRelated(first: OutboxEntry, second: OutboxEntry): boolean {
  const resources = listResources(first.change);
  return listResources(second.change).some((resource) => resources.includes(resource));
}

/** The pending entries that must be sent before `entry`. */
export function listPredecessors(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  return entries.filter(
    (other) => other.sequence < entry.sequence && isPendingEntry(other) && areRelated(other, entry)
  );
}

/**
 * The server dates a change at its arrival minus `ageMs`, which is late by the request's latency.
 * Returns the area's later entries that could lose to `sent` that way, dated to follow it.
 */
export function postdateSuccessors(
  entries: OutboxEntry[],
  sent: OutboxEntry,
  latencyMs: number
): OutboxEntry[] {
  const actedAt = sent.actedAt + latencyMs + 1;
  return entries
    .filter((entry) => entry.userId === sent.userId && entry.change.areaId === sent.change.areaId)
    .filter((entry) => entry.sequence > sent.sequence && entry.actedAt < actedAt)
    .map((entry) => ({ ...entry, actedAt }));
}

/** Exponential back-off with jitter, and never sooner than the server's Retry-After. */
export function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backOffMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max(retryAfterSeconds * 1000, backOffMs * (0.5 + Math.random() / 2));
}

/** Resolves with undefined after `MAX_WAIT_MS`, without cancelling `promise`. */
export function limitWait<Value>(promise: Promise<Value>): Promise<Value | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), MAX_WAIT_MS);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
