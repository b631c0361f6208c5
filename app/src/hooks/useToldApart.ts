import {fold, type Named, type Product, toldApart, withProductNote} from '@feed-erp/domain';
import {useMemo} from 'react';
import {useAll} from './useRead';

type TellApart = <Each extends {lines: Named[]}>(record: Each) => Each;

/** By id, the SKU of each product that shares its name with another that is still sold. */
function skusOfNamesakes(catalogue: readonly Product[]): Map<string, string> {
    const sold = new Map<string, number>();
    for (const {name} of catalogue.filter(({archived}) => !archived)) {
        sold.set(fold(name), (sold.get(fold(name)) ?? 0) + 1);
    }
    const namesakes = catalogue.filter(({name, archived}) => (sold.get(fold(name)) ?? 0) > (archived ? 0 : 1));
    return new Map(namesakes.map(({id, sku}) => [id, sku]));
}

/** Names the lines of an order or a dispatch, which have no SKU, so that none passes for another product. */
export function useToldApart(): TellApart {
    const catalogue = useAll('listProducts', {}).data;
    return useMemo((): TellApart => {
        const skus = skusOfNamesakes(catalogue ?? []);
        const named = (line: Named): Named => {
            const sku = skus.get(line.productId);
            return sku ? {...line, productName: withProductNote({...line, sku}).productName} : line;
        };
        return record => ({...record, lines: toldApart(record.lines.map(named))});
    }, [catalogue]);
}
