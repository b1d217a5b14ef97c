import { z } from 'zod';

const firebaseConfigSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  /** The functions URL, without a trailing slash. */
  serverUrl: z.url().transform((url) => url.replace(/\/+$/, '')),
});
export type FirebaseConfig = z.infer<typeof firebaseConfigSchema>;

/** Returns null when the build lacks one of the variables. */
export function readFirebaseConfig(): FirebaseConfig | null {
  const result = firebaseConfigSchema.safeParse({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  });
  return result.data ?? null;
}
