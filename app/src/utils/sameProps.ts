import {replaceEqualDeep} from '@tanstack/react-query';

/** For `memo`, where a row's figures are worked out afresh at each render and cost far less to compare than to draw. */
export function sameProps<Props>(before: Props, next: Props): boolean {
    return replaceEqualDeep(before, next) === before;
}
