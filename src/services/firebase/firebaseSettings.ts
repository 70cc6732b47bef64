export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  /** The base URL of the functions, where it is not the project's `cloudfunctions.net` domain. */
  functionsUrl?: string;
}

export type FirebaseSettingsResult =
  { isComplete: true; settings: FirebaseSettings } | { isComplete: false; missingVariableNames: string[] };

/** Reports a missing setting by the environment variable that `app.config.ts` reads it from. */
export function parseFirebaseSettings(values: Partial<FirebaseSettings> = {}): FirebaseSettingsResult {
  const { apiKey, projectId, appId } = values;
  if (apiKey && projectId && appId) return { isComplete: true, settings: { apiKey, projectId, appId } };

  const variables = Object.entries({
    FIREBASE_API_KEY: apiKey,
    FIREBASE_PROJECT_ID: projectId,
    FIREBASE_APP_ID: appId,
  });
  return { isComplete: false, missingVariableNames: variables.filter(([, value]) => !value).map(([name]) => name) };
}
