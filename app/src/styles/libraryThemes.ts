import type {Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {type Colors, DARK, FONTS, LIGHT} from './theme';

export function paperTheme(colors: Colors): MD3Theme {
    const base = colors.dark ? MD3DarkTheme : MD3LightTheme;
    const {band, surface} = colors;
    const {info, wrong} = colors.tones;
    return {
        ...base,
        fonts: configureFonts({config: {fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0}}),
        colors: {
            ...base.colors,
            primary: colors.primary,
            onPrimary: colors.onPrimary,
            primaryContainer: colors.primaryTint,
            onPrimaryContainer: colors.primary,
            secondary: colors.primary,
            onSecondary: colors.onPrimary,
            secondaryContainer: colors.primaryTint,
            onSecondaryContainer: colors.primary,
            tertiary: info.text,
            onTertiary: surface,
            tertiaryContainer: info.tint,
            onTertiaryContainer: info.text,
            inversePrimary: (colors.dark ? LIGHT : DARK).primary,
            background: surface,
            onBackground: colors.text,
            surface,
            surfaceVariant: band,
            onSurface: colors.text,
            onSurfaceVariant: colors.muted,
            surfaceDisabled: band,
            onSurfaceDisabled: colors.faint,
            inverseSurface: colors.text,
            inverseOnSurface: surface,
            outline: colors.outline,
            outlineVariant: colors.divider,
            error: wrong.text,
            onError: surface,
            errorContainer: wrong.tint,
            onErrorContainer: wrong.text,
            backdrop: colors.backdrop,
            elevation: {level0: 'transparent', level1: band, level2: band, level3: band, level4: band, level5: band},
        },
    };
}

export function navigationTheme(colors: Colors): Theme {
    const font = (fontFamily: string): Theme['fonts']['regular'] => ({fontFamily, fontWeight: 'normal'});
    return {
        dark: colors.dark,
        colors: {
            primary: colors.primary,
            background: colors.surface,
            card: colors.surface,
            text: colors.text,
            border: colors.divider,
            notification: colors.tones.wrong.text,
        },
        fonts: {
            regular: font(FONTS.regular),
            medium: font(FONTS.medium),
            bold: font(FONTS.bold),
            heavy: font(FONTS.bold),
        },
    };
}
