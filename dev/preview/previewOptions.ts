import { languageSchema } from '@safi/core/records';
import { z } from 'zod';

/** The URL parameters of the browser preview. */
const previewOptionsSchema = z.object({
  /** Selects the in-memory backend, signed in to this account. Absent, the app uses the emulators. */
  account: z.enum(['signedOut', 'new', 'empty', 'free', 'pro']).optional(),
  /** Shows this page of the component gallery instead of the app. */
  gallery: z.string().optional(),
  /** The phone's language, and that of the in-memory seed data. */
  language: languageSchema.optional(),
  theme: z.enum(['light', 'dark']).optional(),
  platform: z.enum(['ios', 'android']).optional(),
  osVersion: z.string().optional(),
  /** The phone's text size: `2` is 200%. */
  fontScale: z.enum(['1', '1.3', '2']).optional(),
  /** Starts the clock at this time, such as `2027-01-15T10:00:00Z`. */
  now: z.iso.datetime({ offset: true }).optional(),
  /** `manual` renders nothing until `safi.startApp()` is called, so that a script can configure the fakes first. */
  start: z.literal('manual').optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid URL parameter:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function formatPreviewOptions(options: PreviewOptions): string {
  const entries = Object.entries(previewOptionsSchema.parse(options)).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries).toString();
}
