import { getInitialURL, parse } from 'expo-linking';
import { z } from 'zod';

const launchOptionsSchema = z.object({
  /** Loads sample data, unless a cat already exists. */
  seed: z.enum(['sample', 'crowded']).optional(),
  /** The date that the app takes for today. */
  date: z.iso.date().optional(),
  /** A backend to use in place of the fake one or the one that `npm run dev` started. */
  api: z.string().optional(),
  /** How the fake backend answers. */
  network: z.enum(['online', 'offline', 'stalled', 'empty']).optional(),
  /** The permission of the fake camera, or a camera that fails to start. */
  camera: z.enum(['granted', 'undetermined', 'denied', 'failing']).optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Reads the query of the URL that opened the app, on a phone and in a browser alike. */
export async function readLaunchOptions(): Promise<LaunchOptions> {
  const url = await getInitialURL();
  return launchOptionsSchema.parse((url && parse(url).queryParams) || {});
}
