import type {ReactElement, ReactNode} from 'react';
import {useWriteForm} from '../hooks/useWriteForm';
import {TextField} from '../components/Fields';
import {FormScreen} from './FormScreen';
import {Block} from '../components/Layout';

interface Props {
    /** The screen's title and its button. */
    action: string;
    endpoint: 'cancelOrder' | 'closeOrder' | 'rejectReceipt';
    id: string;
    label: string;
    heading: ReactNode;
    /** What will follow from it. */
    children: ReactNode;
}

/** A final step that takes only a reason. */
export function ReasonForm({action, endpoint, id, label, heading, children}: Props): ReactElement {
    const form = useWriteForm({endpoint, subject: id, values: {reason: ''}, label: () => label});
    return (
        <FormScreen title={action} form={form} submitLabel={action} danger>
            {heading}
            <Block flush>
                {children}
                <TextField name="reason" label="Reason" keypad="sentence" autoFocus />
            </Block>
        </FormScreen>
    );
}
