import 'react-native-config';

declare module 'react-native-config' {
    /** The settings in .env.dist. */
    interface NativeConfig {
        SERVER_URL?: string;
    }
}
