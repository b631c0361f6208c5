import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {BLUE} from './scripts/icon/sack.ts';
import {smallFonts} from './vite.fonts.mts';

// A module's browser twin (vault.web.ts) wins over the phone's (vault.ts), in our code and in the libraries alike.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const homeScreenApp = VitePWA({
    // device/upgrades.web.ts registers the service worker, and chooses when to load a new version.
    injectRegister: false,
    includeManifestIcons: false,
    manifest: {
        name: 'Feed ERP',
        short_name: 'Feed ERP',
        display: 'standalone',
        theme_color: BLUE,
        icons: [
            {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
            {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
            {src: 'icon-square.png', sizes: '512x512', type: 'image/png', purpose: 'maskable'},
        ],
    },
    // It answers for these files alone, so every other request goes to the server.
    workbox: {
        globPatterns: ['index.html', 'assets/*'],
        globIgnores: ['assets/*-rare-*'],
        navigateFallback: null,
        ignoreURLParametersMatching: [/./],
        inlineWorkboxRuntime: true,
        skipWaiting: true,
        clientsClaim: true,
    },
});

export default defineConfig(({mode}) => ({
    root: `${import.meta.dirname}/web`,
    plugins: [react(), smallFonts(), homeScreenApp],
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
