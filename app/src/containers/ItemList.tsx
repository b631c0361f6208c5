import {memo, type ReactElement, useState} from 'react';
import {FlatList} from 'react-native';
import type {Read} from '../hooks/useRead';
import {useWorkspace} from '../hooks/useWorkspace';
import {useInFront} from '../navigation/InFront';
import {EmptyBox, type EmptyProps, SectionHeader} from '../components/Layout';
import {Awaiting, Spinner} from './Loaded';

interface Props<Item> {
    read: Read<Item[]>;
    empty: EmptyProps;
    keyOf?(item: Item, index: number): string;
    /** Groups history under day headers. */
    dateOf?(item: Item): string;
    header?: ReactElement;
    /** How many rows fill a phone's screen, where they are tall. The rest are drawn after the first paint. */
    firstRows?: number;
    children(item: Item): ReactElement;
}

function Cell<Item>({item, day, draw}: {item: Item; day?: string; draw(item: Item): ReactElement}): ReactElement {
    return (
        <>
            {day !== undefined && <SectionHeader title={day} />}
            {draw(item)}
        </>
    );
}

// The list renders every row again each time that it adds a few.
const KeptCell = memo(Cell) as typeof Cell;

function Rows<Item>(props: Props<Item> & {inFront: boolean}): ReactElement {
    const {read, empty, keyOf, dateOf, header, firstRows = 8, children} = props;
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
        return <KeptCell item={item} day={day === dayAbove ? undefined : day} draw={children} />;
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
            initialNumToRender={header ? 4 : firstRows}
            windowSize={5}
        />
    );
}

// Leaving a screen renders it once more, and its rows are out of sight by then.
const RowsInFront = memo(Rows, (_, next) => !next.inFront) as typeof Rows;

/** A divided list with its loading, empty and error states. It pulls to refresh and loads more on scroll. */
export function ItemList<Item>(props: Props<Item>): ReactElement {
    return <RowsInFront {...props} inFront={useInFront()} />;
}
