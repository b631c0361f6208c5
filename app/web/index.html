<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
        <meta name="color-scheme" content="light dark" />
        <title>Feed ERP</title>
        <link rel="icon" type="image/svg+xml" href="./favicon.svg" />
        <link rel="apple-touch-icon" href="/icon-square.png" />
        <link rel="stylesheet" href="./page.css" />
        <!-- They arrive while the script starts, on connections that signing in then finds open. -->
        <link rel="preload" as="font" crossorigin href="../build/fonts/Roboto-Regular-everyday.woff2" />
        <link rel="preload" as="font" crossorigin href="../build/fonts/Roboto-Medium-everyday.woff2" />
        <link rel="preload" as="font" crossorigin href="../build/fonts/Roboto-Bold-everyday.woff2" />
        <link rel="preload" as="font" crossorigin href="../build/fonts/MaterialCommunityIcons-used.woff2" />
    </head>
    <body>
        <noscript>Feed ERP needs JavaScript. Turn it on for this site, then reload the page.</noscript>
        <div id="root"></div>
        <script type="module" src="./index.ts"></script>
    </body>
</html>
