import * as z from 'zod';
import { idSchema } from './common.ts';

/** PUT /scans/:id/original, the answer to "Which piece is it?". Null says that it is none of the scan's items. */
export const originalAnswerSchema = z.object({ itemId: idSchema.nullable() });
