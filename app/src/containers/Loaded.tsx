import {type ReactElement, type ReactNode, useRef} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {Read} from '../hooks/useRead';
import {useOffline, useWorkspace} from '../hooks/useWorkspace';
import {useColors} from '../styles/theme';
import {Button} from '../components/Button';
import {EmptyBox} from '../components/Layout';
import {Screen} from './Screen';

export function Spinner(): ReactElement {
    return <ActivityIndicator aria-label="Loading" color={useColors().primary} style={styles.spinner} />;
}

/** What stands in for a read that has no data yet: it is loading, out of reach, or was refused. */
export function Awaiting({read}: {read: Read<unknown>}): ReactElement {
    const {reconnect} = useWorkspace();
    const offline = useOffline();
    if (!offline && !read.error) {
        return <Spinner />;
    }
    const retry = (): void => {
        reconnect();
        void read.refresh();
    };
    return (
        <EmptyBox
            title={offline ? 'No copy on this device yet' : 'This could not be loaded'}
            hint={offline ? 'It will load by itself when the connection is back.' : read.error?.message}
            action={<Button label="Try again" look="outlined" onPress={retry} />}
        />
    );
}

interface Props<Reads extends Read<unknown>[]> {
    title: string;
    /** A form waits for current data, since it fills its fields from it once. */
    form?: boolean;
    /** A form that opens on cached data, as the server checks the revision that it was filled in from. */
    modal?: boolean;
    cancelLabel?: string;
    reads: [...Reads];
    children(...data: {[Index in keyof Reads]: NonNullable<Reads[Index]['data']>}): ReactNode;
}

/** Shows a screen once its reads have data, and a waiting screen of the same title until then. */
export function Loaded<Reads extends Read<unknown>[]>({
    title,
    form,
    modal = form,
    cancelLabel,
    reads,
    children,
}: Props<Reads>): ReactNode {
    const offline = useOffline();
    const opened = useRef(false);
    const waitsForCurrent = form && !offline && !opened.current;
    const awaited = reads.find(read => read.data === undefined || (waitsForCurrent && read.outdated));
    if (awaited) {
        return (
            <Screen title={title} modal={modal} cancelLabel={cancelLabel}>
                <Awaiting read={awaited} />
            </Screen>
        );
    }
    opened.current = true;
    return children(...(reads.map(read => read.data) as Parameters<typeof children>));
}

const styles = StyleSheet.create({spinner: {padding: 32}});
