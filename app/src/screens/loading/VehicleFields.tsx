import {type Vehicle, vehicleKey} from '@feed-erp/domain';
import {memo, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Button} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {TextField} from '../../components/Fields';
import {Block, SectionHeader} from '../../components/Layout';
import {COLLECTED, describeCarrier} from '../../utils/vehicles';
import {useVehicles} from '../queue/useVehicles';

export type VehicleValues = Record<keyof Vehicle, string> & {collected: boolean};

const FIELDS = ['vehicleNo', 'driverName', 'driverPhone'] as const;
/** No vehicle's key has a space. */
const NO_VEHICLE = 'no vehicle';

/** One tap fills in a recent vehicle and its last driver, or says that the customer collects. */
export const VehicleChoices = memo(({warehouseId}: {warehouseId: string}): ReactElement => {
    const recent = useVehicles(warehouseId);
    const {setValue, clearErrors} = useFormContext<VehicleValues>();
    const [collected, vehicleNo, driverName, driverPhone] = useWatch({name: ['collected', ...FIELDS]});
    const typed: Vehicle = {vehicleNo, driverName, driverPhone};
    const keyOf = (vehicle: Vehicle): string => vehicleKey(vehicle.vehicleNo);
    const isRecent = recent.some(vehicle => keyOf(vehicle) === keyOf(typed));
    // A new vehicle has a chip too, which keeps it in sight when its fields are not.
    const vehicles = isRecent || keyOf(typed) === '' ? recent : [typed, ...recent];

    function choose(key: string): void {
        // A name that was typed may be the collector's. One that came with a vehicle is not.
        const collector: Partial<Vehicle> = isRecent ? {} : {driverName, driverPhone};
        const chosen = vehicles.find(vehicle => keyOf(vehicle) === key) ?? collector;
        setValue('collected', key === NO_VEHICLE, {shouldDirty: true});
        FIELDS.forEach(field => setValue(field, chosen[field] ?? '', {shouldDirty: true}));
        clearErrors(FIELDS);
    }

    const choices = [
        {value: NO_VEHICLE, label: COLLECTED},
        ...vehicles.map(vehicle => ({value: keyOf(vehicle), label: describeCarrier(vehicle)})),
    ];
    return (
        <Choices
            flush
            label="Vehicle"
            choices={choices}
            value={collected ? NO_VEHICLE : keyOf(typed)}
            onChange={choose}
        />
    );
});

export const VehicleFields = memo((): ReactElement => {
    const {setValue} = useFormContext<VehicleValues>();
    return useWatch<VehicleValues>({name: 'collected'}) ? (
        <>
            <SectionHeader title="Collected by the customer" />
            <Block>
                <TextField
                    key="collector"
                    name="driverName"
                    label="Who collects"
                    hint="Optional. It goes on the slip."
                />
                <TextField key="phone" name="driverPhone" label="Their phone" keypad="phone" hint="Optional." />
                <Button
                    label="Enter a vehicle instead"
                    look="outlined"
                    onPress={() => setValue('collected', false, {shouldDirty: true})}
                />
            </Block>
        </>
    ) : (
        <>
            <SectionHeader title="Vehicle" />
            <Block>
                <TextField name="vehicleNo" label="Vehicle number" keypad="code" />
                <TextField name="driverName" label="Driver name" />
                <TextField
                    name="driverPhone"
                    label="Driver phone"
                    keypad="phone"
                    hint="Optional. Sales can then ring the driver."
                />
            </Block>
        </>
    );
});
