import {isTimeZone, searchKey} from '@feed-erp/domain';
import type {RawTimeZone} from '@vvo/tzdb';
import {FixedOffsetZone} from 'luxon';
import {type ReactElement, useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {FieldFrame} from '../../components/Fields';
import {EmptyBox} from '../../components/Layout';
import {PickerPanel} from '../../components/PickerPanel';
import {Row} from '../../components/Row';
import {SpellingNotice} from '../../components/SpellingNotice';
import {Spinner} from '../../containers/Loaded';
import {loadTimeZones} from '../../device/timeZones';
import {useSearch} from '../../hooks/useSearch';
import {dotted} from '../../utils/formats';

/** The country leads, so that "ind" ranks India above the zones of the Indian Ocean. */
function zoneWords({name, countryName, mainCities}: RawTimeZone): string {
    return [countryName, name.replace(/[/_]/g, ' '), ...mainCities].join(' ');
}

/** Those at the device's own offset come first. */
function nearestFirst(zones: RawTimeZone[]): RawTimeZone[] {
    const deviceOffset = -new Date().getTimezoneOffset();
    const distance = (zone: RawTimeZone): number => Math.abs(zone.rawOffsetInMinutes - deviceOffset);
    return [...zones].sort((one, other) => distance(one) - distance(other));
}

/** A country's whole name puts it before those that only begin alike, as Niger before Nigeria. */
function namedCountryFirst(zones: RawTimeZone[], text: string): RawTimeZone[] {
    const typed = searchKey(text);
    return [...new Set([...zones.filter(zone => searchKey(zone.countryName) === typed), ...zones])];
}

/** A phone may know a zone only by an older name, as Asia/Calcutta for Asia/Kolkata. */
function nameOnThisDevice({name, group}: RawTimeZone): string {
    return [name, ...group].find(isTimeZone) ?? name;
}

function Zones({text, onChoose}: {text: string; onChoose(name: string): void}): ReactElement {
    const [zones, setZones] = useState<RawTimeZone[]>();
    const [failed, setFailed] = useState(false);
    const found = useSearch(zones, zoneWords, text);
    useEffect(() => {
        loadTimeZones().then(
            all => setZones(nearestFirst(all)),
            () => setFailed(true),
        );
    }, []);
    if (!found) {
        return failed ? (
            <EmptyBox title="The time zones did not load" hint="Connect, and load this page again." />
        ) : (
            <Spinner />
        );
    }
    return (
        <FlatList
            key={text}
            data={namedCountryFirst(found, text)}
            keyExtractor={({name}) => name}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={<SpellingNotice correctedFrom={found.correctedFrom} />}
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
