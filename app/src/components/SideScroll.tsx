import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {ScrollView, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {GUTTER, TARGET} from '../styles/theme';
import {IconButton} from './Button';

interface Props {
    label: string;
    lineStyle: StyleProp<ViewStyle>;
    /** Stays beside the line, in place of the arrow. */
    end?: ReactNode;
    children: ReactNode;
}

/** A line that scrolls sideways. If it runs off the edge, an arrow beside it leads on, and from its end back. */
export function SideScroll({label, lineStyle, end, children}: Props): ReactElement {
    const scroll = useRef<ScrollView>(null);
    const [room, setRoom] = useState(Infinity);
    const [length, setLength] = useState(0);
    const [offset, setOffset] = useState(0);
    const inSight = room - TARGET;
    const atEnd = length - offset - inSight < 2 * GUTTER;
    return (
        <View style={styles.across} onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.width)}>
            <ScrollView
                ref={scroll}
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={lineStyle}
                scrollEventThrottle={16}
                onContentSizeChange={width => setLength(width)}
                onScroll={({nativeEvent}) => setOffset(nativeEvent.contentOffset.x)}>
                {children}
            </ScrollView>
            {end}
            {!end && length - GUTTER > room && (
                <IconButton
                    label={`${atEnd ? 'First' : 'More'} choices of ${label}`}
                    icon={atEnd ? 'chevron-double-left' : 'chevron-right'}
                    onPress={() => scroll.current?.scrollTo({x: atEnd ? 0 : offset + inSight - TARGET})}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({across: {flexDirection: 'row', alignItems: 'center'}});
