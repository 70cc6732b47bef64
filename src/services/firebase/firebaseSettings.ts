import { z } from 'zod';

const settingSchema = z.string().min(1);

const firebaseSettingsSchema = z.object({
  apiKey: settingSchema,
  projectId: settingSchema,
  appId: settingSchema,
  /** The base URL of the functions, where it is not the project's `cloudfunctions.net` domain. */
  functionsUrl: z.url().optional(),
});
export type FirebaseSettings = z.infer<typeof firebaseSettingsSchema>;

/** Throws an error that names every missing or invalid setting. */
export function parseFirebaseSettings(value: unknown): FirebaseSettings {
  const result = firebaseSettingsSchema.safeParse(value ?? {});
  if (result.success) return result.data;

  const settingNames = result.error.issues.map(({ path }) => ['extra.firebase', ...path].join('.'));
  throw new Error(`Missing or invalid Firebase settings: ${settingNames.join(', ')}. See app.config.ts.`);
}
