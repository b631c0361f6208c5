import type {ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

/** Two short fields side by side, or with large text one under the other. */
export function FieldPair({children: [left, right]}: {children: [ReactElement, ReactElement]}): ReactElement {
    return (
        <View style={styles.pair}>
            <View style={styles.half}>{left}</View>
            <View style={styles.half}>{right}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    pair: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
    half: {flexGrow: 1, flexShrink: 1, flexBasis: 130 * PixelRatio.getFontScale()},
});
