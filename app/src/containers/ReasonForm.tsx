import type {ReactElement, ReactNode} from 'react';
import {useWriteForm} from '../hooks/useWriteForm';
import {TextField} from '../components/Fields';
import {FormScreen} from './FormScreen';
import {Block} from '../components/Layout';

interface Props {
    /** The screen's title and its button. */
    action: string;
    endpoint: 'cancelOrder' | 'closeOrder' | 'rejectReceipt' | 'reversePayment' | 'undoDispatch';
    id: string;
    label: string;
    heading: ReactNode;
    /** Of the order concerned, as it is shown. */
    expectedRevision?: number;
    blocked?: boolean;
    cancelLabel?: string;
    /** What will follow from it. */
    children: ReactNode;
}

/** A final step that takes only a reason. */
export function ReasonForm(props: Props): ReactElement {
    const {action, endpoint, id, label, heading, expectedRevision, blocked, cancelLabel, children} = props;
    const form = useWriteForm({
        endpoint,
        subject: id,
        values: {reason: ''},
        label: () => label,
        extraInput: () => ({expectedRevision}),
        blocked,
    });
    return (
        <FormScreen title={action} form={form} submitLabel={action} cancelLabel={cancelLabel} danger>
            {heading}
            <Block flush>
                {children}
                <TextField name="reason" label="Reason" keypad="sentence" autoFocus />
            </Block>
        </FormScreen>
    );
}
