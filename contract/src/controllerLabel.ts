import { z } from 'zod';
import { removeCodeSeparators } from './common';

export const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9_.-]{0,63}$/, 'Enter the serial as printed on the label');

/** The label prints the claim code in groups, so spaces and hyphens are ignored. */
const claimCodeSchema = z
  .string()
  .overwrite(removeCodeSeparators)
  .toUpperCase()
  .regex(/^[A-Z0-9]{1,64}$/, 'Enter the claim code as printed on the label');

export const controllerLabelSchema = z.object({ serial: serialSchema, claimCode: claimCodeSchema });
export type ControllerLabel = z.output<typeof controllerLabelSchema>;

export function formatControllerLabel({ serial, claimCode }: ControllerLabel): string {
  return `ctrl:v1:${serial}:${claimCode}`;
}

/** Returns null unless `text` has the form `ctrl:v1:<serial>:<claimcode>`. */
export function parseControllerLabel(text: string): ControllerLabel | null {
  const match = /^ctrl:v1:([^:\s]+):([^:\s]+)$/.exec(text.trim());
  return (
    controllerLabelSchema.safeParse({ serial: match?.[1], claimCode: match?.[2] }).data ?? null
  );
}
