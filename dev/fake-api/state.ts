import type { FavouriteState } from '@ferngate/domain/favourite-state';
import type { PlaceRecord } from '@ferngate/domain/places';
import type { User } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Comment } from '@ferngate/domain/schemas/comment';
import type { LogEntry, Report } from '@ferngate/domain/schemas/moderation';

export interface Member extends Omit<User, 'hasPassword' | 'deleted'> {
  password: string | null;
  /** By area id. A rating whose `stars` is null was removed. */
  ratings: Map<string, { stars: number | null; updatedAt: Date }>;
  /** By area id. */
  favourites: Map<string, FavouriteState>;
  blockedUserIds: Set<string>;
}

export interface StoredSession {
  token: string;
  member: Member;
  createdByLink: boolean;
  createdAt: Date;
  lastUsedAt: Date;
}

interface SignInMail {
  email: string;
  token: string;
  code: string;
}

export interface SignInLink extends SignInMail {
  wrongCodeCount: number;
  createdAt: Date;
}

export interface StoredComment extends Omit<Comment, 'authorName'> {
  autoHidden: boolean;
}

export interface StoredReport extends Report {
  reporterId: string | null;
  /** The action that closed the report, while its moderator can still undo it. */
  closedBy: StoredLogEntry | null;
}

export interface StoredLogEntry extends Omit<LogEntry, 'targetName' | 'moderatorName'> {
  areaId: string | null;
}

export interface FakeApiOptions {
  /** Returns the time in milliseconds. Defaults to `Date.now`. */
  getTimeMs?: () => number;
  onSignInMail?: (mail: SignInMail) => void;
  places?: readonly PlaceRecord[];
}

/** Everything that the in-memory API stores. Each map is keyed by id, and `sessions` by token. */
export class FakeState {
  readonly members = new Map<string, Member>();
  readonly sessions = new Map<string, StoredSession>();
  readonly signInLinks = new Set<SignInLink>();
  /** Search caches folded text per object, so an edit of an area's text must replace the object. */
  readonly areas = new Map<string, Area>();
  readonly comments = new Map<string, StoredComment>();
  readonly deletedCommentIds = new Set<string>();
  readonly reports = new Map<string, StoredReport>();
  readonly moderationLog: StoredLogEntry[] = [];
  readonly rateLimitHits = new Map<string, number[]>();
  readonly options: FakeApiOptions;

  constructor(options: FakeApiOptions) {
    this.options = options;
  }

  getNow(): Date {
    return new Date(this.options.getTimeMs?.() ?? Date.now());
  }

  getTimestamp(): string {
    return this.getNow().toISOString();
  }

  measureAgeMinutes(time: Date): number {
    return (this.getNow().getTime() - time.getTime()) / 60_000;
  }

  findMember(userId: string | null): Member | undefined {
    return userId === null ? undefined : this.members.get(userId);
  }
}

export function filterValues<Value>(
  map: Map<string, Value>,
  predicate: (value: Value) => boolean
): Value[] {
  return [...map.values()].filter(predicate);
}

export function deleteValues<Value>(
  map: Map<string, Value>,
  predicate: (value: Value) => boolean
): void {
  for (const [key, value] of map) {
    if (predicate(value)) map.delete(key);
  }
}

/** Of two items created in one millisecond, the one stored later comes first. */
export function sortNewestFirst<Item extends { createdAt: string }>(items: Item[]): Item[] {
  return items.toReversed().sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
