import type {OrderDetail} from '@feed-erp/domain';
import type {ReactElement, ReactNode} from 'react';
import {Notice} from '../../components/Notice';
import {describeStep} from './Timeline';

/** A line for each change after that revision, with who made it. */
export function describeChanges({timeline}: OrderDetail, seenRevision: number): string {
    return timeline
        .filter(({revision}) => revision !== null && revision > seenRevision)
        .map(describeStep)
        .join('\n');
}

interface Props {
    order: OrderDetail;
    seenRevision: number;
    /** What it means for the form. */
    advice?: string;
    strip?: boolean;
    /** Buttons. */
    children?: ReactNode;
}

/** What has happened to an order since a form was filled in from it. Draws nothing if nothing has. */
export function OrderChanges({order, seenRevision, advice, strip, children}: Props): ReactElement | null {
    return order.revision > seenRevision ? (
        <Notice
            tone="attention"
            strip={strip}
            title="This order has changed"
            text={[describeChanges(order, seenRevision), advice].filter(Boolean).join('\n')}>
            {children}
        </Notice>
    ) : null;
}
