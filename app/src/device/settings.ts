import Config from 'react-native-config';

/** From .env at build time; empty when the build has none. */
export const defaultServerUrl: string = Config.SERVER_URL ?? '';
