import {type Vehicle, vehicleKey} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Choices} from '../../components/Choices';
import {TextField} from '../../components/Fields';
import {Block, SectionHeader} from '../../components/Layout';
import {dotted} from '../../utils/formats';

/** One tap on a recent vehicle fills in its number and its last driver. */
export function RecentVehicles({vehicles}: {vehicles: Vehicle[]}): ReactElement {
    const {setValue} = useFormContext<Vehicle>();
    const typed = vehicleKey(useWatch<Vehicle, 'vehicleNo'>({name: 'vehicleNo'}));

    function choose(key: string): void {
        const vehicle = vehicles.find(({vehicleNo}) => vehicleKey(vehicleNo) === key);
        for (const field of ['vehicleNo', 'driverName', 'driverPhone'] as const) {
            setValue(field, vehicle?.[field] ?? '', {shouldDirty: true, shouldValidate: true});
        }
    }

    const choices = vehicles.map(vehicle => ({
        value: vehicleKey(vehicle.vehicleNo),
        label: dotted(vehicle.vehicleNo, vehicle.driverName),
    }));
    return <Choices flush label="Recent vehicles" choices={choices} value={typed} onChange={choose} />;
}

export function VehicleFields(): ReactElement {
    return (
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
}
