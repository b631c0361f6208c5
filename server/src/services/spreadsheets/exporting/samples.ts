import type {File} from '../../core/call';
import {type SheetToWrite, writeWorkbook} from './workbook';

const SAMPLES: Record<'customers' | 'products', SheetToWrite> = {
    customers: {
        name: 'Customers',
        columns: {
            Name: 'name',
            Phone: 'code',
            'Village or town': 'word',
            'Credit limit': 'money',
            'Opening balance': 'money',
            'Sales Executive': 'name',
        },
        batches: [
            [
                ['Sample dealer who owes', '00000 00001', 'Sample town', 100_000, 25_000],
                ['Sample dealer with an advance', '00000 00002', 'Sample village', null, -1_500],
            ],
        ],
    },
    products: {
        name: 'Products',
        columns: {
            Name: 'name',
            SKU: 'code',
            Unit: 'word',
            'Bag weight (kg)': 'word',
            Price: 'money',
            'Reorder level': 'word',
            'Opening stock': 'word',
        },
        batches: [
            [
                ['Sample feed by the bag', 'SAMPLE-1', 'bag', 50, 1_450, 100, 400],
                ['Sample feed by the kg', 'SAMPLE-2', 'kg', null, 135.5, 20, 62.5],
            ],
        ],
    },
};

export async function sampleOf(kind: keyof typeof SAMPLES): Promise<File> {
    return {name: `sample-${kind}.xlsx`, bytes: await writeWorkbook([SAMPLES[kind]])};
}
