import type {SheetRow} from '../reading/sheet';

/** Digits with a mark among them, perhaps with a currency before and a side or a unit after. */
const FIGURE = /^[^\p{L}\d]{0,5}(?:(?:rs|inr)[^\p{L}\d]{0,3})?(\d{1,20}[.,][\d.,]{0,20}\d)\D{0,20}$/iu;
const POINT_IS_DECIMAL = /^(?![1-9]\d{0,2}\.\d{3}$)[\d,]+\.\d+$/;
const POINT_GROUPS = /,\d\d?$|\.\d{3}[.,]/;

/** Whether some figure, such as `62.5` or `85000.500`, shows that the point is the decimal mark, and none denies it. */
export function pointIsDecimal(rows: SheetRow[], textColumns: number[]): boolean {
    const figures = rows.flatMap(({cells}) =>
        cells.flatMap((cell, index) =>
            cell && !cell.figure && !textColumns.includes(index) ? (FIGURE.exec(cell.text)?.[1] ?? []) : [],
        ),
    );
    return figures.some(each => POINT_IS_DECIMAL.test(each)) && !figures.some(each => POINT_GROUPS.test(each));
}
