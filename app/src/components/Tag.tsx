import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {byTone, themedStyles, type Tone} from '../styles/theme';
import {Text} from './Text';

export interface TagProps {
    label: string;
    tone: Tone;
}

/** A row of status chips. Entries that are false are left out. */
export type TagList = (TagProps | false | undefined)[];

export function shownTags(tags: TagList = []): TagProps[] {
    return tags.filter(tag => !!tag);
}

export function Tags({tags}: {tags?: TagList}): ReactElement | null {
    const tints = useTints();
    const shown = shownTags(tags);
    return shown.length ? (
        <View style={styles.tags}>
            {shown.map(({label, tone}) => (
                <Text key={label} kind="tag" color={tone} style={[styles.tag, tints[tone]]}>
                    {label}
                </Text>
            ))}
        </View>
    ) : null;
}

const useTints = themedStyles(colors => byTone(colors, ({tint}) => ({backgroundColor: tint})));

const styles = StyleSheet.create({
    tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4},
    tag: {paddingHorizontal: 8, paddingVertical: 3, borderRadius: 6, overflow: 'hidden', maxWidth: '100%'},
});
