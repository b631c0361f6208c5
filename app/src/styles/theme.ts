import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export type Tone = 'good' | 'attention' | 'wrong' | 'info' | 'plain';

export const TONE_ICONS: Record<Tone, string> = {
    good: 'check-circle',
    attention: 'alert',
    wrong: 'alert-circle',
    info: 'information',
    plain: 'information-outline',
};

export interface Colors {
    dark: boolean;
    surface: string;
    band: string;
    divider: string;
    outline: string;
    text: string;
    /** Second lines and labels: still dark enough for sunlight. */
    muted: string;
    /** What recedes: a placeholder, a disabled button, a figure's workings. */
    faint: string;
    primary: string;
    onPrimary: string;
    primaryTint: string;
    backdrop: string;
    /** The amber of the offline banner, with its text. */
    alert: {fill: string; text: string};
    /** `text` reads at 4.5:1 on both `tint` and the surface. */
    tones: Record<Tone, {text: string; tint: string}>;
}

const ALERT = {fill: '#FFC107', text: '#343A40'};

/** Laid over a pressed control. A mid grey shows on every fill, in light and in dark. */
export const PRESSED = 'rgba(128, 134, 142, 0.3)';

export const LIGHT: Colors = {
    dark: false,
    surface: '#FFFFFF',
    band: '#EEEEEE',
    divider: '#D3D6DA',
    outline: '#7A828A',
    text: '#1B1F23',
    muted: '#343A40',
    faint: '#5A6169',
    primary: '#1557B0',
    onPrimary: '#FFFFFF',
    primaryTint: '#E3EDFB',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    alert: ALERT,
    tones: {
        good: {text: '#1C6329', tint: '#D6EDDB'},
        attention: {text: '#664A00', tint: '#FFF0C2'},
        wrong: {text: '#A12622', tint: '#F7D8DB'},
        info: {text: '#0C5460', tint: '#D5EFF4'},
        plain: {text: '#43494F', tint: '#EEEEEE'},
    },
};

export const DARK: Colors = {
    dark: true,
    surface: '#14171A',
    band: '#262A2F',
    divider: '#3A4047',
    outline: '#8B939C',
    text: '#F1F3F5',
    muted: '#D5D9DE',
    faint: '#A4ACB5',
    primary: '#8DB9F7',
    onPrimary: '#08234A',
    primaryTint: '#1C3152',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    alert: ALERT,
    tones: {
        good: {text: '#9BDCA6', tint: '#1B3622'},
        attention: {text: '#FFD865', tint: '#40330A'},
        wrong: {text: '#FFABA8', tint: '#4A1E1E'},
        info: {text: '#92DCE9', tint: '#11373E'},
        plain: {text: '#CDD2D8', tint: '#262A2F'},
    },
};

/** Each weight is a family of its own, so nothing sets `fontWeight`: Android would look for a file that is not there. */
export const FONTS = {
    regular: 'Roboto-Regular',
    medium: 'Roboto-Medium',
    bold: 'Roboto-Bold',
    italic: 'Roboto-Italic',
} as const;

export const TYPE = {
    huge: {fontFamily: FONTS.bold, fontSize: 46},
    headline: {fontFamily: FONTS.bold, fontSize: 28},
    party: {fontFamily: FONTS.medium, fontSize: 25},
    title: {fontFamily: FONTS.medium, fontSize: 20},
    figure: {fontFamily: FONTS.bold, fontSize: 20},
    strong: {fontFamily: FONTS.bold, fontSize: 16},
    action: {fontFamily: FONTS.medium, fontSize: 16},
    body: {fontFamily: FONTS.regular, fontSize: 16},
    reference: {fontFamily: FONTS.italic, fontStyle: 'italic', fontSize: 15},
    header: {fontFamily: FONTS.bold, fontSize: 14},
    label: {fontFamily: FONTS.medium, fontSize: 14},
    note: {fontFamily: FONTS.regular, fontSize: 14},
    tag: {fontFamily: FONTS.medium, fontSize: 13},
} as const;

export const GUTTER = 16;
export const TARGET = 48;
export const RADIUS = 10;
/** For an input inside a frame of its own, where a browser's square ring would cut across the frame. */
export const NO_FOCUS_RING = {outlineStyle: 'solid', outlineWidth: 0} as const;

/** One listener to the system's colour scheme serves the hundreds of texts on a screen. */
export const ColorsContext = createContext(LIGHT);

export function useColors(): Colors {
    return useContext(ColorsContext);
}

/** Makes a hook that gives the style sheet for the current colour scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    describe: (colors: Colors) => Styles,
): () => Styles {
    const [light, dark] = [StyleSheet.create(describe(LIGHT)), StyleSheet.create(describe(DARK))];
    return function useStyles() {
        return useColors().dark ? dark : light;
    };
}

/** A style for each tone, under the tone's name. */
export function byTone<Style>(
    {tones}: Colors,
    describe: (shades: Colors['tones'][Tone]) => Style,
): Record<Tone, Style> {
    const styles = Object.entries(tones).map(([tone, shades]) => [tone, describe(shades)]);
    return Object.fromEntries(styles) as Record<Tone, Style>;
}

export function hairline(colors: Colors): {borderBottomWidth: number; borderColor: string} {
    return {borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider};
}
