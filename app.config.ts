import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the release settings to app.json. Expo sets NODE_ENV when it bundles for a release. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL;
  const supportEmail = process.env.SUPPORT_EMAIL;

  if (process.env.NODE_ENV === 'production') {
    if (!apiUrl?.startsWith('https://')) {
      throw new Error(`API_URL must be an https:// address in a release build, got "${apiUrl}".`);
    }
    if (!supportEmail) throw new Error('SUPPORT_EMAIL must be set in a release build.');
  }

  return { ...config, extra: { apiUrl: apiUrl?.replace(/\/$/, ''), supportEmail } };
}
