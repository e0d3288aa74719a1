import { z } from 'zod';

export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_ID_LIST_LENGTH = 500;
const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

// eslint-disable-next-line no-control-regex -- it rejects control characters and lone surrogates
const PRINTABLE_TEXT_PATTERN = /^[^\u0000-\u001f\u007f\ud800-\udfff]*$/u;

export const idSchema = z.uuid('Choose an item from the list').toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_LIST_LENGTH, `Choose at most ${MAX_ID_LIST_LENGTH}`)
  .overwrite((ids) => [...new Set(ids)]);

/** One line of user text, possibly empty. */
export const textLineSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`)
  .regex(PRINTABLE_TEXT_PATTERN, 'Use a single line of text');

export const nameSchema = textLineSchema.min(1, 'Enter a name');

/** Removes the spaces and hyphens with which people group a code's characters. */
export function removeCodeSeparators(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, `Use at most ${MAX_EMAIL_LENGTH} characters`)
  .regex(z.regexes.email, 'Enter an email address, such as name@example.com');

/** An instant in ISO 8601 with an offset. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true, error: 'Enter a date and time' })
  .refine(
    (value) => Date.parse(value) >= Date.UTC(2000, 0) && Date.parse(value) < Date.UTC(3000, 0),
    'Enter a year from 2000 to 2999',
  );

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const orgQuerySchema = z.object({ orgId: idSchema });
export const orgPageQuerySchema = pageQuerySchema.extend(orgQuerySchema.shape);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `field` is the dot-separated path of the invalid input, such as `grants.0.validTo`. */
export const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.output<typeof fieldErrorSchema>;

export const errorBodySchema = z.object({
  code: z.string(),
  /** Written for the app's users, and shown to them unchanged. */
  message: z.string(),
  requestId: z.string(),
  details: z.array(fieldErrorSchema),
});
export type ErrorBody = z.output<typeof errorBodySchema>;

export const errorEnvelopeSchema = z.object({ error: errorBodySchema });

/** The acknowledgement of every Socket.IO event that expects one. */
export type Acknowledgement<Data> =
  { ok: true; data: Data } | { ok: false; error: Pick<ErrorBody, 'code' | 'message'> };

export const acknowledgementSchema = z.discriminatedUnion('ok', [
  z.object({ ok: z.literal(true), data: z.unknown() }),
  z.object({ ok: z.literal(false), error: errorBodySchema.pick({ code: true, message: true }) }),
]);

/** A Socket.IO event with the schemas of its payload and of its acknowledgement's `data`. */
export interface SocketRequest {
  payload: z.ZodType;
  response: z.ZodType;
}

export const deliveryStatusSchema = z.enum(['pending', 'sent', 'failed']);
export type DeliveryStatus = z.output<typeof deliveryStatusSchema>;

export const imageQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type ImageSize = z.output<typeof imageQuerySchema>['size'];
