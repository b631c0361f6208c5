import {fold, type Order} from '@feed-erp/domain';
import {memo, type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {type Choice, Choices} from '../../components/Choices';
import {Overlay} from '../../components/Overlay';
import {TopBar} from '../../components/TopBar';
import {sameProps} from '../../utils/sameProps';

const BUSIEST = 3;

export const townOf = (order: Order): string => fold(order.customerLocality);

/** Each town with its number of orders: the busiest first, and among equals the one that has waited longest. */
export function townsIn(queue: readonly Order[] = []): Choice[] {
    const towns = new Map<string, {name: string; count: number}>();
    for (const order of queue) {
        const town = townOf(order);
        const {name = order.customerLocality, count = 0} = towns.get(town) ?? {};
        towns.set(town, {name, count: count + 1});
    }
    towns.delete('');
    return [...towns]
        .sort(([, a], [, b]) => b.count - a.count)
        .map(([value, {name, count}]) => ({value, label: `${name} (${count})`}));
}

interface Props {
    towns: Choice[];
    /** Blank for all. */
    value: string;
    onChange(town: string): void;
}

/** The busiest towns, and a button that lays out all of them by name. */
export const TownChoices = memo(({towns, value, onChange}: Props): ReactElement => {
    const [open, setOpen] = useState(false);
    const close = (): void => setOpen(false);
    const inLine = [...towns.slice(BUSIEST).filter(town => town.value === value), ...towns.slice(0, BUSIEST)];
    const others = towns.length - inLine.length;
    const more = others > 0 && (
        <Button label={`+${others}`} spoken={`+${others} more towns`} look="bare" onPress={() => setOpen(true)} />
    );

    function choose(town: string): void {
        close();
        onChange(town);
    }

    return (
        <>
            {/* The key scrolls the line back to a town that has been put at its start. */}
            <Choices
                key={inLine.length > BUSIEST ? value : undefined}
                label="Town"
                choices={[{value: '', label: 'All'}, ...inLine]}
                value={value}
                more={more}
                onChange={onChange}
            />
            {open && (
                <Overlay full label="Towns" onClose={close}>
                    <TopBar title="Towns" left={<IconButton label="Close the list" icon="close" onPress={close} />} />
                    <ScrollView contentContainerStyle={styles.list}>
                        <Choices
                            wrap
                            label="Towns"
                            choices={[{value: '', label: 'All towns'}, ...towns].sort((a, b) =>
                                a.value < b.value ? -1 : 1,
                            )}
                            value={value}
                            onChange={choose}
                        />
                    </ScrollView>
                </Overlay>
            )}
        </>
    );
}, sameProps);

const styles = StyleSheet.create({list: {paddingVertical: 8}});
