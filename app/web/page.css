/* Written by vite.fonts.mts. */
@import '../build/fonts/fonts.css';

/* The app fills the window and scrolls its own lists, as it does on a phone. */
html,
body,
#root {
    height: 100%;
    margin: 0;
}

body {
    overflow: hidden;
    background: #8883;
}

/* On a desk the screens keep to a column, so that a row's figure stays near its name. */
#root {
    display: flex;
    max-width: 720px;
    margin: 0 auto;
}
