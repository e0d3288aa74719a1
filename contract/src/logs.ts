import { z } from 'zod';

export const captureTriggerSchema = z.enum(['call', 'unlock', 'denial', 'alarm']);
export type CaptureTrigger = z.output<typeof captureTriggerSchema>;
