import { z } from 'zod';

import { withMessage } from './validation';

/** An image field's value during an upload. It is invalid, so a save cannot skip the new image. */
export const UPLOADING_KEY = 'uploading';

export const imageKeySchema = z
  .string()
  .nullable()
  .refine((key) => key !== UPLOADING_KEY, withMessage('media.waitForUpload'));

export const requiredImageKeySchema = imageKeySchema.pipe(
  z.string(withMessage('media.imageRequired')),
);
