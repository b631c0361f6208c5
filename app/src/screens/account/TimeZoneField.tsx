import {isTimeZone} from '@feed-erp/domain';
import {type RawTimeZone, rawTimeZones} from '@vvo/tzdb';
import {FixedOffsetZone} from 'luxon';
import {type ReactElement, useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {FieldFrame} from '../../components/Fields';
import {EmptyBox} from '../../components/Layout';
import {PickerPanel} from '../../components/PickerPanel';
import {Row} from '../../components/Row';
import {useSearch} from '../../hooks/useSearch';
import {dotted} from '../../utils/formats';

function zoneWords({name, countryName, mainCities}: RawTimeZone): string {
    return [name.replace(/[/_]/g, ' '), countryName, ...mainCities].join(' ');
}

/** Those at the device's own offset come first. Hermes has no list of zones, so this one is the library's. */
function zonesNearestFirst(): RawTimeZone[] {
    const deviceOffset = -new Date().getTimezoneOffset();
    const distance = (zone: RawTimeZone): number => Math.abs(zone.rawOffsetInMinutes - deviceOffset);
    return [...rawTimeZones].sort((one, other) => distance(one) - distance(other));
}

/** A phone may know a zone only by an older name, as Asia/Calcutta for Asia/Kolkata. */
function nameOnThisDevice({name, group}: RawTimeZone): string {
    return [name, ...group].find(isTimeZone) ?? name;
}

function Zones({text, onChoose}: {text: string; onChoose(name: string): void}): ReactElement {
    return (
        <FlatList
            key={text}
            data={useSearch(useMemo(zonesNearestFirst, []), zoneWords, text)}
            keyExtractor={({name}) => name}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<EmptyBox title="No time zone matches" hint="Try your country or a large city." />}
            renderItem={({item}) => (
                <Row
                    title={item.name}
                    subtitle={dotted(item.countryName, FixedOffsetZone.instance(item.rawOffsetInMinutes).name)}
                    onPress={() => onChoose(nameOnThisDevice(item))}
                />
            )}
        />
    );
}

export function TimeZoneField(): ReactElement {
    const {field, fieldState} = useController({name: 'timeZone'});
    const [open, setOpen] = useState(false);
    const shown = field.value || 'Choose…';

    function choose(name: string): void {
        field.onChange(name);
        setOpen(false);
    }

    return (
        <FieldFrame
            label="Time zone"
            hint="Where the company's day begins and ends. It cannot be changed later."
            error={fieldState.error?.message}>
            <Button
                label={shown}
                spoken={`Time zone, ${shown}`}
                icon="earth"
                look="outlined"
                onPress={() => setOpen(true)}
            />
            {open && (
                <PickerPanel title="Time zone" searchLabel="Search country or city" onClose={() => setOpen(false)}>
                    {text => <Zones text={text} onChoose={choose} />}
                </PickerPanel>
            )}
        </FieldFrame>
    );
}
