/* One family for each file, named as on the phones. Each claims every weight, so that no browser fakes one. */
@font-face {
    font-family: 'Roboto-Regular';
    font-weight: 1 1000;
    src: url('../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
    font-family: 'Roboto-Medium';
    font-weight: 1 1000;
    src: url('../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
    font-family: 'Roboto-Bold';
    font-weight: 1 1000;
    src: url('../assets/fonts/Roboto-Bold.ttf');
}

@font-face {
    font-family: 'Roboto-Italic';
    font-style: italic;
    font-weight: 1 1000;
    src: url('../assets/fonts/Roboto-Italic.ttf');
}

@font-face {
    font-family: 'MaterialCommunityIcons';
    font-display: block;
    src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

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
