import Constants from 'expo-constants';

/** The values that app.config.ts validates and embeds at build time. */
export const buildSettings = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl as string,
  supportEmail: Constants.expoConfig?.extra?.supportEmail as string,
  version: Constants.expoConfig?.version as string,
};
