import type {ReactElement} from 'react';
import {type Question, useAsk} from '../../components/Questions';
import {WriteButton} from '../../containers/WriteButton';

interface Props {
    label: string;
    form: {submit(extra: object): Promise<void>};
    change: object;
    /** Asked first. It also makes the button red. */
    warning?: Pick<Question, 'title' | 'text'>;
}

/** A form's second button, such as Restore. It saves what has been typed together with its own `change`. */
export function SaveWithButton({label, form, change, warning}: Props): ReactElement {
    const ask = useAsk();

    async function save(): Promise<void> {
        if (!warning || (await ask({...warning, confirm: label, danger: true}))) {
            await form.submit(change);
        }
    }

    return <WriteButton label={label} look="outlined" danger={!!warning} onPress={save} />;
}
