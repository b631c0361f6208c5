import {formatAmountForTyping, readTypedNumber} from '@feed-erp/domain';
import type {ReactElement} from 'react';
import {Text} from './Text';

const PLAIN = /^-?\d*\.?\d*$/;

/** How a figure was read, when it has more than digits and a point: `15,00` is 15, and `1,500` is 1500. */
export function ReadAs({typed}: {typed: string}): ReactElement | null {
    const {value} = readTypedNumber(typed);
    return value && !PLAIN.test(typed.trim()) ? (
        <Text kind="label" color="info">
            {`Read as ${formatAmountForTyping(value)}`}
        </Text>
    ) : null;
}
