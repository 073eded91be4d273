import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { createTextSchema, idSchema, latLonSchema, timestampSchema } from './common';

export const ENTRANCE_KINDS = ['footpath', 'parking', 'transit', 'gate'] as const;
export const entranceKindSchema = z.enum(ENTRANCE_KINDS);
export type EntranceKind = z.infer<typeof entranceKindSchema>;

export const entranceFieldsSchema = latLonSchema.extend({
  label: createTextSchema('Label', TEXT_LIMITS.entranceLabel),
  kind: entranceKindSchema,
});
export type EntranceFields = z.infer<typeof entranceFieldsSchema>;

export const entranceCreateSchema = entranceFieldsSchema.extend({ id: idSchema });
export type EntranceCreate = z.infer<typeof entranceCreateSchema>;

export const entranceUpdateSchema = entranceFieldsSchema.partial();
export type EntranceUpdate = z.infer<typeof entranceUpdateSchema>;

export const entranceSchema = entranceCreateSchema.extend({
  areaId: idSchema,
  authorId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Entrance = z.infer<typeof entranceSchema>;
