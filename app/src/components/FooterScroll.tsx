import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

/** Keeps a long notice in a footer from crowding out the form. */
export function FooterScroll({children}: {children: ReactNode}): ReactElement {
    return <ScrollView style={styles.scroll}>{children}</ScrollView>;
}

const styles = StyleSheet.create({scroll: {maxHeight: 150}});
