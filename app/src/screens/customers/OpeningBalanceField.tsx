import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {Choices} from '../../components/Choices';
import {TextBox} from '../../components/Fields';
import {useWorkspace} from '../../hooks/useWorkspace';

const SIDES = [
    {value: 'owed', label: 'They owed it'},
    {value: 'advance', label: 'It is an advance'},
] as const;
type Side = (typeof SIDES)[number]['value'];

const MINUS = /^\s*[-−]/;

/** An advance is a negative balance. It is chosen rather than typed, as iOS's number pad has no minus. */
export function OpeningBalanceField(): ReactElement {
    const {symbol} = useWorkspace().formats;
    const {field, fieldState} = useController<{openingBalance?: string}>({name: 'openingBalance'});
    // An unconfirmed form that release 0.1.0 stored has no such field.
    const signed = field.value ?? '';
    const amount = signed.replace(MINUS, '');
    const [chosen, setChosen] = useState<Side>('owed');
    const side = MINUS.test(signed) ? 'advance' : chosen;

    function change(typed: string, to: Side): void {
        const unsigned = typed.replace(MINUS, '');
        setChosen(to);
        field.onChange(to === 'advance' && unsigned.trim() ? `-${unsigned}` : unsigned);
    }

    return (
        <>
            <TextBox
                label={`Opening balance (${symbol})`}
                keypad="number"
                hint="Their balance before your company began to use this app."
                value={amount}
                error={fieldState.error?.message}
                onChange={typed => change(typed, MINUS.test(typed) ? 'advance' : side)}
            />
            {amount !== '' && (
                <Choices
                    label="Side of the opening balance"
                    choices={SIDES}
                    value={side}
                    onChange={to => change(amount, to)}
                    flush
                    wrap
                />
            )}
        </>
    );
}
