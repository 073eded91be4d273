import type {
  About,
  AccountUpdate,
  BlockedMember,
  PasswordSignIn,
  PasswordUpdate,
  RedeemRequest,
  Session,
  User,
} from '@ferngate/domain/schemas/account';
import type { AccountExport } from '@ferngate/domain/schemas/account-export';
import type {
  Area,
  AreaCard,
  AreaCreate,
  AreaSummary,
  AreaUpdate,
} from '@ferngate/domain/schemas/area';
import type { Comment, CommentCreate, CommentWithArea } from '@ferngate/domain/schemas/comment';
import type { Page } from '@ferngate/domain/schemas/common';
import type { Entrance, EntranceCreate, EntranceUpdate } from '@ferngate/domain/schemas/entrance';
import type { Favourite, FavouriteUpdate } from '@ferngate/domain/schemas/favourite';
import type {
  CaseAction,
  CasePage,
  LogEntry,
  MergeCandidate,
  MergeRequest,
  MergeResult,
  ReportCreate,
  Target,
} from '@ferngate/domain/schemas/moderation';
import type { RatingSummary, RatingUpdate } from '@ferngate/domain/schemas/rating';
import type {
  Place,
  SearchQuery,
  TripPackQuery,
  Viewport,
  ViewportQuery,
} from '@ferngate/domain/schemas/search';

export interface ApiListener {
  /** The server responded 401 to the current token. */
  onTokenRejected(request: { isRead: boolean }): void;
  /** The server itself responded, with a status below 500. */
  onResponse(): void;
  /** A request timed out, did not reach the server, or got a 5xx. */
  onFailure(): void;
}

/**
 * The routes that the app calls. A method rejects with `ApiError` when the server refuses the
 * request, and with `NetworkError` when no response of the server's arrives.
 */
export interface Api {
  readonly baseUrl: string;
  /** Sets the bearer token of every later request. */
  setToken(token: string | null): void;
  setListener(listener: ApiListener | null): void;

  /** Resolves with whether the server and its database respond. Never rejects. */
  checkHealth(): Promise<boolean>;
  getAbout(): Promise<About>;

  requestSignInLink(email: string): Promise<void>;
  redeemSignIn(request: RedeemRequest): Promise<Session>;
  signInWithPassword(credentials: PasswordSignIn): Promise<Session>;
  signOut(): Promise<void>;

  getAccount(): Promise<User>;
  updateAccount(update: AccountUpdate): Promise<User>;
  deleteAccount(options: { deleteComments: boolean }): Promise<void>;
  setPassword(update: PasswordUpdate): Promise<void>;
  listMyAreas(page: number): Promise<Page<AreaSummary>>;
  listMyComments(page: number): Promise<Page<CommentWithArea>>;
  exportAccount(): Promise<AccountExport>;
  listBlocks(page: number): Promise<Page<BlockedMember>>;
  blockMember(userId: string): Promise<void>;
  unblockMember(userId: string): Promise<void>;

  searchAreas(query: SearchQuery, signal?: AbortSignal): Promise<Page<AreaCard>>;
  searchViewport(query: ViewportQuery, signal?: AbortSignal): Promise<Viewport>;
  searchPlaces(text: string, signal?: AbortSignal): Promise<Place[]>;
  getArea(areaId: string, signal?: AbortSignal): Promise<Area>;
  getTripPack(query: TripPackQuery): Promise<Area[]>;

  createArea(areaId: string, area: AreaCreate): Promise<Area>;
  updateArea(areaId: string, update: AreaUpdate): Promise<Area>;
  deleteArea(areaId: string): Promise<void>;
  createEntrance(areaId: string, entrance: EntranceCreate): Promise<Entrance>;
  updateEntrance(entranceId: string, update: EntranceUpdate): Promise<Entrance>;
  deleteEntrance(entranceId: string): Promise<void>;

  setRating(areaId: string, update: RatingUpdate): Promise<RatingSummary>;
  deleteRating(areaId: string, ageMs?: number): Promise<RatingSummary>;
  listComments(areaId: string, page: number, signal?: AbortSignal): Promise<Page<Comment>>;
  createComment(areaId: string, comment: CommentCreate): Promise<Comment>;
  updateComment(commentId: string, text: string): Promise<Comment>;
  deleteComment(commentId: string): Promise<void>;
  listFavourites(signal?: AbortSignal): Promise<Favourite[]>;
  /** Resolves with null when a later removal outranks the update. */
  saveFavourite(update: FavouriteUpdate): Promise<Favourite | null>;
  deleteFavourite(areaId: string, ageMs?: number): Promise<void>;
  createReport(report: ReportCreate): Promise<void>;

  listModerationQueue(page: number): Promise<CasePage>;
  listHiddenCases(page: number): Promise<CasePage>;
  listModerationLog(page: number): Promise<Page<LogEntry>>;
  listMergeCandidates(areaId: string): Promise<MergeCandidate[]>;
  applyCaseAction(action: CaseAction, target: Target): Promise<void>;
  mergeAreas(request: MergeRequest): Promise<MergeResult>;
  suspendMember(userId: string): Promise<void>;
  unsuspendMember(userId: string): Promise<void>;
}
