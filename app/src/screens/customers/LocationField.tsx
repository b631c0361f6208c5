import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {Facts, Spread} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {captureLocation} from '../../device/location';
import {describePoint} from '../../utils/formats';

const MISSES = {
    denied: 'Location permission was denied. The customer can be saved without a location.',
    unavailable: 'No location could be found. Switch location on and try again, or save without one.',
};

export type LocationState = 'idle' | 'locating' | keyof typeof MISSES;

interface Point {
    lat: number | null;
    lng: number | null;
}

interface Props {
    state: LocationState;
    onState(state: LocationState): void;
}

export function LocationField({state, onState}: Props): ReactElement {
    const {setValue} = useFormContext<Point>();
    const [lat, lng] = useWatch<Point, ['lat', 'lng']>({name: ['lat', 'lng']});
    const known = lat !== null && lng !== null;

    function place(point: Point): void {
        setValue('lat', point.lat, {shouldDirty: true});
        setValue('lng', point.lng, {shouldDirty: true});
        onState('idle');
    }

    async function capture(): Promise<void> {
        onState('locating');
        const result = await captureLocation();
        if (result.outcome === 'captured') {
            place(result);
        } else {
            onState(result.outcome);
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
