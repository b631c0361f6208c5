import type {Vehicle} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {Choices} from '../../components/Choices';
import {TextField} from '../../components/Fields';
import {Block, SectionHeader} from '../../components/Layout';
import {dotted} from '../../utils/formats';

/** One tap on a recent vehicle fills in its number and its last driver. */
export function RecentVehicles({vehicles}: {vehicles: Vehicle[]}): ReactElement {
    const {setValue} = useFormContext<Vehicle>();
    const vehicleNo = useWatch<Vehicle>({name: 'vehicleNo'});

    function choose(number: string): void {
        const options = {shouldDirty: true, shouldValidate: true};
        setValue('vehicleNo', number, options);
        setValue('driverName', vehicles.find(vehicle => vehicle.vehicleNo === number)?.driverName ?? '', options);
    }

    const choices = vehicles.map(vehicle => ({
        value: vehicle.vehicleNo,
        label: dotted(vehicle.vehicleNo, vehicle.driverName),
    }));
    return <Choices flush label="Recent vehicles" choices={choices} value={vehicleNo} onChange={choose} />;
}

export function VehicleFields(): ReactElement {
    return (
        <>
            <SectionHeader title="Vehicle" />
            <Block>
                <TextField name="vehicleNo" label="Vehicle number" keypad="code" />
                <TextField name="driverName" label="Driver name" />
            </Block>
        </>
    );
}
