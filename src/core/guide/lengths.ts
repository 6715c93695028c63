import { z } from 'zod';

export const UNITS_OF_LENGTH = ['cm', 'in'] as const;
export const unitSchema = z.enum(UNITS_OF_LENGTH);
export type Unit = z.infer<typeof unitSchema>;

/** A real board. */
export interface Board {
  diameter: number;
  unit: Unit;
}
