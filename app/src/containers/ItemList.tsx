import {memo, type ReactElement, useLayoutEffect, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useKeyboardHeight} from '../device/keyboard';
import type {Read} from '../hooks/useRead';
import {useWorkspace} from '../hooks/useWorkspace';
import {useInFront} from '../navigation/InFront';
import {EmptyBox, type EmptyProps, SectionHeader, type SectionProps} from '../components/Layout';
import {SpellingNotice} from '../components/SpellingNotice';
import {Awaiting, Spinner} from './Loaded';

interface Props<Item> {
    read: Read<Item[]>;
    empty: EmptyProps;
    keyOf?(item: Item, index: number): string;
    /** Groups history under day headers. */
    dateOf?(item: Item): string;
    /** Groups neighbouring rows under any other title. */
    groupOf?(item: Item): string;
    /** What a group's header says besides its title. In a paged list, the last group's `items` may be only its first. */
    summaryOf?(items: [Item, ...Item[]]): Omit<SectionProps, 'title'> | undefined;
    header?: ReactElement;
    /** How many rows fill a phone's screen, where they are tall. The rest are drawn after the first paint. */
    firstRows?: number;
    children(item: Item): ReactElement;
}

interface CellProps<Item> extends Partial<SectionProps> {
    item: Item;
    draw(item: Item): ReactElement;
}

function Cell<Item>({item, draw, title, ...summary}: CellProps<Item>): ReactElement {
    return (
        <>
            {title !== undefined && <SectionHeader title={title} {...summary} />}
            {draw(item)}
        </>
    );
}

// The list renders every row again each time that it adds a few.
const KeptCell = memo(Cell) as typeof Cell;

/** Leaves room to scroll the last rows out from under the keyboard. */
function Footer({loading}: {loading: boolean}): ReactElement {
    return <View style={{paddingBottom: useKeyboardHeight()}}>{loading && <Spinner />}</View>;
}

function Rows<Item>(props: Props<Item> & {inFront: boolean}): ReactElement {
    const {read, empty, keyOf, dateOf, summaryOf, header, firstRows = 8, children} = props;
    const {formats, reconnect} = useWorkspace();
    const [pulled, setPulled] = useState(false);
    const items = read.data;
    const groupOf = props.groupOf ?? (dateOf && ((item: Item) => formats.day(dateOf(item))));

    const list = useRef<FlatList<Item>>(null);
    const shownKey = useRef(read.key);
    useLayoutEffect(() => {
        if (shownKey.current !== read.key) {
            shownKey.current = read.key;
            list.current?.scrollToOffset({offset: 0, animated: false});
        }
    }, [read.key]);

    async function refresh(): Promise<void> {
        setPulled(true);
        reconnect();
        await read.refresh();
        setPulled(false);
    }

    function sectionFrom(first: Item, index: number): SectionProps | undefined {
        const previous = items?.[index - 1];
        const title = groupOf?.(first);
        if (title === undefined || (previous && groupOf?.(previous) === title)) {
            return undefined;
        }
        if (!summaryOf) {
            return {title};
        }
        const later = items?.slice(index + 1) ?? [];
        const end = later.findIndex(item => groupOf?.(item) !== title);
        return {title, ...summaryOf([first, ...(end < 0 ? later : later.slice(0, end))])};
    }

    function renderItem({item, index}: {item: Item; index: number}): ReactElement {
        return <KeptCell item={item} draw={children} {...sectionFrom(item, index)} />;
    }

    return (
        <FlatList
            ref={list}
            data={items}
            renderItem={renderItem}
            keyExtractor={keyOf}
            ListHeaderComponent={header}
            ListEmptyComponent={items ? <EmptyBox {...empty} /> : <Awaiting read={read} />}
            ListFooterComponent={<Footer loading={!!read.more && !read.error} />}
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
    return (
        <>
            <SpellingNotice correctedFrom={props.read.correctedFrom} />
            <RowsInFront {...props} inFront={useInFront()} />
        </>
    );
}
