import * as z from 'zod';

/** Every code that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  subscription_required: 402,
  consent_required: 403,
  not_found: 404,
  duplicate_favourite: 409,
  duplicate_name: 409,
  conflict: 409,
  too_many_items: 409,
  limit_reached: 409,
  body_too_large: 413,
  photo_too_large: 413,
  unsupported_media_type: 415,
  photo_empty: 422,
  photo_not_an_image: 422,
  photo_damaged: 422,
  photo_too_many_pixels: 422,
  unreadable_url: 422,
  nothing_there: 422,
  daily_limit: 429,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  overloaded: 503,
  link_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With `daily_limit`: when the next scan is allowed. */
  resetAt: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
