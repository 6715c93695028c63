import { z } from 'zod';
import bundled from '@/assets/content/lore.json';
import { once } from '../once';

export const blockSchema = z
  .object({
    text: z.string().min(1),
    status: z.enum(['documented', 'trade_story', 'our_reading']),
    /** One source a line, each with its address. */
    source: z.string().nullable(),
  })
  .refine(({ status, source }) => status !== 'documented' || !!source?.trim(), 'A Documented block needs a source');
export type LoreBlock = z.infer<typeof blockSchema>;

const loreSchema = z.array(
  z.object({ id: z.string(), title: z.string(), summary: z.string(), blocks: z.array(blockSchema) }),
);

export const lore = once(() => loreSchema.parse(bundled));

export const POLYGON_ARTICLE = 'constructible-polygons';
