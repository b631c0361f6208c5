import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {GUTTER, RADIUS, themedStyles, type Tone} from '../styles/theme';
import {type TagList, Tags} from './Tag';
import {Text} from './Text';

/** A padded column. `flush` leaves out the top padding, for under a heading. */
export function Block({flush, children}: {flush?: boolean; children: ReactNode}): ReactElement {
    const styles = useStyles();
    return <View style={[styles.block, flush && styles.flush]}>{children}</View>;
}

/** Side by side, and one under the other when they no longer fit. */
export function Spread({children}: {children: ReactNode}): ReactElement {
    return <View style={useStyles().spread}>{children}</View>;
}

export interface SectionProps {
    title: string;
    /** At the right of the title. */
    total?: string;
    /** Under the title, such as what the total is made of. */
    note?: string;
    /** A button at the end of the band. */
    action?: ReactNode;
}

export function SectionHeader({title, total, note, action}: SectionProps): ReactElement {
    const styles = useStyles();
    const words = (
        <View style={[styles.spread, styles.section, !!action && styles.beforeAction]}>
            <Text kind="header" role="heading" style={styles.label}>
                {title}
            </Text>
            {!!total && (
                <Text kind="header" style={styles.value}>
                    {total}
                </Text>
            )}
            {!!note && (
                <Text kind="note" style={styles.fullWidth}>
                    {note}
                </Text>
            )}
        </View>
    );
    return action ? (
        <View style={styles.withAction}>
            {words}
            {action}
        </View>
    ) : (
        words
    );
}

interface HeadingProps {
    name: string;
    reference?: string;
    tags?: TagList;
}

/** How a detail screen opens. */
export function Heading({name, reference, tags}: HeadingProps): ReactElement {
    return (
        <View style={useStyles().heading}>
            <Text kind="party" role="heading">
                {name}
            </Text>
            {!!reference && <Text kind="reference">{reference}</Text>}
            <Tags tags={tags} />
        </View>
    );
}

export interface EmptyProps {
    title: string;
    hint?: string;
    /** The button for the next step. */
    action?: ReactNode;
}

export function EmptyBox({title, hint, action}: EmptyProps): ReactElement {
    return (
        <View style={useStyles().empty}>
            <Text kind="strong">{title}</Text>
            {!!hint && <Text color="muted">{hint}</Text>}
            {action}
        </View>
    );
}

export interface Fact {
    label: string;
    value: string;
    strong?: boolean;
    tone?: Tone;
}

/** Labels with their values at the right, as on a bill. Entries that are false are left out. */
export function Facts({facts}: {facts: (Fact | false | null)[]}): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.facts}>
            {facts
                .filter(fact => !!fact)
                .map(({label, value, strong, tone}, index) => (
                    <View key={index} accessible role="group" aria-label={`${label}: ${value}`} style={styles.spread}>
                        <Text
                            kind={strong ? 'strong' : 'body'}
                            color={strong ? undefined : 'muted'}
                            style={styles.label}>
                            {label}
                        </Text>
                        <Text kind={strong ? 'figure' : 'action'} color={tone} style={styles.value}>
                            {value}
                        </Text>
                    </View>
                ))}
        </View>
    );
}

const useStyles = themedStyles(colors => ({
    block: {padding: GUTTER, gap: 14},
    flush: {paddingTop: 0},
    spread: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 10,
        rowGap: 6,
    },
    fullWidth: {width: '100%'},
    section: {rowGap: 2, backgroundColor: colors.band, paddingHorizontal: GUTTER, paddingVertical: 6},
    withAction: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.band},
    beforeAction: {flex: 1, paddingRight: 0},
    heading: {padding: GUTTER, gap: 2},
    empty: {margin: GUTTER, padding: GUTTER, gap: 8, borderRadius: RADIUS, backgroundColor: colors.band},
    facts: {gap: 8},
    label: {flexShrink: 1},
    value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
}));
