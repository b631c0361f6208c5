import {type ReactElement, useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {TextField} from '../../components/Fields';
import {Block, Facts, Spread} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {captureLocation} from '../../device/location';
import {useWorkspace} from '../../hooks/useWorkspace';
import {describePoint} from '../../utils/formats';

export interface CustomerValues {
    name: string;
    phone: string;
    locality: string;
    creditLimit: string;
    lat: number | null;
    lng: number | null;
}

const MISSES = {
    denied: 'Location permission was denied. The customer can be saved without a location.',
    unavailable: 'No location could be found. Switch location on and try again, or save without one.',
};

function LocationField(): ReactElement {
    const {setValue} = useFormContext<CustomerValues>();
    const [lat, lng] = useWatch<CustomerValues, ['lat', 'lng']>({name: ['lat', 'lng']});
    const [state, setState] = useState<'idle' | 'locating' | keyof typeof MISSES>('idle');
    const known = lat !== null && lng !== null;

    function place(point: Pick<CustomerValues, 'lat' | 'lng'>): void {
        setValue('lat', point.lat, {shouldDirty: true});
        setValue('lng', point.lng, {shouldDirty: true});
        setState('idle');
    }

    async function capture(): Promise<void> {
        setState('locating');
        const result = await captureLocation();
        if (result.outcome === 'captured') {
            place(result);
        } else {
            setState(result.outcome);
        }
    }

    return (
        <>
            <Facts facts={[{label: 'Location', value: known ? describePoint(lat, lng) : 'Not captured'}]} />
            {(state === 'denied' || state === 'unavailable') && <Notice tone="info" text={MISSES[state]} />}
            <Spread>
                <Button
                    label="Capture location"
                    icon="crosshairs-gps"
                    look="outlined"
                    grow
                    busy={state === 'locating'}
                    onPress={capture}
                />
                {known && (
                    <Button
                        label="Clear"
                        spoken="Clear the location"
                        look="bare"
                        onPress={() => place({lat: null, lng: null})}
                    />
                )}
            </Spread>
        </>
    );
}

export function CustomerFields({isNew}: {isNew?: boolean}): ReactElement {
    const {formats} = useWorkspace();
    return (
        <Block>
            <TextField name="name" label="Name" autoFocus={isNew} />
            <TextField name="phone" label="Phone" keypad="phone" />
            <TextField name="locality" label="Village or town" />
            <TextField
                name="creditLimit"
                label={`Credit limit (${formats.symbol})`}
                keypad="number"
                hint="Blank means no limit. 0 means no credit."
            />
            <LocationField />
        </Block>
    );
}
