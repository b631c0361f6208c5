import {useIsFocused} from '@react-navigation/native';
import {memo, type ReactElement, useState} from 'react';
import {FlatList} from 'react-native';
import type {Read} from '../hooks/useRead';
import {useWorkspace} from '../hooks/useWorkspace';
import {EmptyBox, type EmptyProps, SectionHeader} from './Layout';
import {Awaiting, Spinner} from './Loaded';

interface Props<Item> {
    read: Read<Item[]>;
    empty: EmptyProps;
    keyOf?(item: Item, index: number): string;
    /** Groups history under day headers. */
    dateOf?(item: Item): string;
    header?: ReactElement;
    children(item: Item): ReactElement;
}

function Rows<Item>({read, empty, keyOf, dateOf, header, children}: Props<Item> & {inFront: boolean}): ReactElement {
    const {formats, reconnect} = useWorkspace();
    const [pulled, setPulled] = useState(false);
    const items = read.data;

    async function refresh(): Promise<void> {
        setPulled(true);
        reconnect();
        await read.refresh();
        setPulled(false);
    }

    function renderItem({item, index}: {item: Item; index: number}): ReactElement {
        const previous = items?.[index - 1];
        const dayAbove = dateOf && previous && formats.day(dateOf(previous));
        const day = dateOf && formats.day(dateOf(item));
        return (
            <>
                {day !== undefined && day !== dayAbove && <SectionHeader title={day} />}
                {children(item)}
            </>
        );
    }

    return (
        <FlatList
            data={items}
            renderItem={renderItem}
            keyExtractor={keyOf}
            ListHeaderComponent={header}
            ListEmptyComponent={items ? <EmptyBox {...empty} /> : <Awaiting read={read} />}
            ListFooterComponent={read.more && !read.error ? <Spinner /> : null}
            onEndReached={read.more}
            refreshing={pulled}
            onRefresh={refresh}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={header ? 4 : 8}
            windowSize={5}
        />
    );
}

// Leaving a screen renders it once more, and drawing its rows again would hold up the screen that is opening.
const RowsInFront = memo(Rows, (_, next) => !next.inFront) as typeof Rows;

/** A divided list with its loading, empty and error states. It pulls to refresh and loads more on scroll. */
export function ItemList<Item>(props: Props<Item>): ReactElement {
    return <RowsInFront {...props} inFront={useIsFocused()} />;
}
