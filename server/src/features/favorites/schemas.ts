import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.ts';

export const FAVORITE_SLOT_COUNT = 4;

const slotsSchema = z.array(idSchema.nullable()).length(FAVORITE_SLOT_COUNT);

export const favoritesSchema = z
  .object({ showIds: slotsSchema, updatedAt: instantSchema })
  .meta({ id: 'Favorites' });
export type Favorites = z.output<typeof favoritesSchema>;

export const favoritesChangeSchema = z
  .object({
    showIds: slotsSchema.refine(
      showIds =>
        showIds.every(
          (id, index) => id === null || showIds.indexOf(id) === index,
        ),
      'must not repeat a show',
    ),
    updatedAt: instantSchema,
    baseUpdatedAt: instantSchema
      .nullish()
      .describe("The server's updatedAt of the version that was edited."),
  })
  .meta({ id: 'FavoritesChange' });
