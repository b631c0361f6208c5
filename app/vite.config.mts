import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// A module's browser twin (vault.web.ts) wins over the phone's (vault.ts), in our code and in the libraries alike.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => ({
    root: `${import.meta.dirname}/web`,
    plugins: [react()],
    define: {global: 'globalThis', __DEV__: mode !== 'production'},
    resolve: {
        extensions,
        alias: [
            {find: /^react-native$/, replacement: 'react-native-web'},
            {
                // Paper tries three icon packages in turn, and the one we have is compiled only under dist/.
                find: /^(@react-native-vector-icons\/material-design-icons|(@expo\/|react-native-)vector-icons\/MaterialCommunityIcons)$/,
                replacement: 'react-native-vector-icons/dist/MaterialCommunityIcons',
            },
        ],
    },
    build: {
        outDir: '../build/web',
        emptyOutDir: true,
        // Real files rather than data: addresses, which a strict Content-Security-Policy refuses.
        assetsInlineLimit: 0,
        modulePreload: false,

        chunkSizeWarningLimit: 2500,
    },
}));
