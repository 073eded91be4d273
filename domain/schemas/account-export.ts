import { z } from 'zod';
import { blockedMemberSchema, userSchema } from './account';
import { areaSchema } from './area';
import { commentSchema } from './comment';
import { idSchema, timestampSchema } from './common';
import { entranceSchema } from './entrance';
import { favouriteSchema } from './favourite';
import { ownReportSchema } from './moderation';
import { starsSchema } from './rating';

export const accountExportSchema = z.object({
  user: userSchema,
  areas: z.array(areaSchema),
  entrances: z.array(entranceSchema),
  /** `stars` is null for a rating that was removed. */
  ratings: z.array(
    z.object({ areaId: idSchema, stars: starsSchema.nullable(), updatedAt: timestampSchema })
  ),
  comments: z.array(commentSchema),
  favourites: z.array(favouriteSchema.omit({ area: true })),
  removedFavourites: z.array(z.object({ areaId: idSchema, removedAt: timestampSchema })),
  reports: z.array(ownReportSchema),
  blocks: z.array(blockedMemberSchema),
  sessions: z.array(z.object({ createdAt: timestampSchema, lastUsedAt: timestampSchema })),
});
export type AccountExport = z.infer<typeof accountExportSchema>;
