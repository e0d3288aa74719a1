import { newPersonSchema } from '@foyer/contract/people';
import type { z } from 'zod';
import type { ApiForm } from '../../hooks/useApiForm';

export const personFormSchema = newPersonSchema.required();

export type PersonForm = ApiForm<
  z.input<typeof personFormSchema>,
  z.output<typeof personFormSchema>
>;
