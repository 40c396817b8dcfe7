import { z } from 'zod';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** The address that a function's name is appended to, without a trailing slash. */
  functionsUrl: string;
}

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().trim().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().trim().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.string().trim().startsWith('https://'),
});

/** Throws an error that names each missing or invalid variable. */
export function parseFirebaseSettings(
  environment: Record<keyof z.input<typeof environmentSchema>, string | undefined>,
): FirebaseSettings {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return {
    apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: result.data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
  };
}
