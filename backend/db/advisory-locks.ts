/** Every advisory lock key that the application takes, so that no two collide. */
export const ADVISORY_LOCKS = {
  migration: 1,
  /** Shared by members' writes, and exclusive for a merge, which rewrites many members' rows. */
  memberWrites: 2,
  import: 3,
} as const;
