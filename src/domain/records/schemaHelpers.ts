// The v3 entry point: Metro would bundle all the locales and converters of the main one.
import { z } from 'zod/v3';

import type { Range } from '../math';

export const PERCENT_RANGE: Range = { min: 0, max: 100 };

export function createIntegerSchema({ min, max }: Range) {
  return z.number().int().min(min).max(max);
}

export const nullablePercentSchema = createIntegerSchema(PERCENT_RANGE).nullable().catch(null);

/** Milliseconds since the epoch. */
export const nullableTimeSchema = z.number().finite().nullable().catch(null);

/** Every field of `shape` must have a `catch` value. A non-object input takes all of them. */
export function createRecordSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

/** Drops invalid items and items with a repeated key, and keeps the rest in order. */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
  getKey: (item: Item) => string,
) {
  return z
    .array(z.unknown())
    .catch([])
    .transform((values) => {
      const itemsByKey = new Map<string, Item>();
      for (const value of values) {
        const result = itemSchema.safeParse(value);
        if (result.success) itemsByKey.set(getKey(result.data), result.data);
      }
      return [...itemsByKey.values()];
    });
}
