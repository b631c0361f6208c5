import {LIMITS} from '@feed-erp/domain';
import {type ReactElement, useMemo, useState} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../components/Button';
import {TextBox} from '../../components/Fields';
import {Notice} from '../../components/Notice';
import {counted} from '../../utils/formats';

const LONGEST_EDITABLE = 10_000;
/** A phone lays out all that is pasted, on its main thread, before the app hears of it. */
const LONGEST_PASTE = Platform.OS === 'web' ? LIMITS.importBytes : 300_000;
/** The field cuts at `maxLength` without a word, or a few letters sooner so as to keep one whole. */
const CUT_AT = LONGEST_PASTE + 100;

/** The box that cells are pasted into. A long paste is held outside it, and shown by its last line. */
export function ImportCells({value, onChange}: {value: string; onChange(text: string): void}): ReactElement {
    const [tooLong, setTooLong] = useState(false);
    const lines = useMemo(() => value.length > LONGEST_EDITABLE && value.trimEnd().split(/\r\n?|\n/), [value]);

    function take(text: string): void {
        setTooLong(text.length > LONGEST_PASTE);
        onChange(text.length > LONGEST_PASTE ? value : text);
    }

    return lines ? (
        <Notice
            tone="info"
            title={`${counted(lines.length, 'line')} pasted`}
            text={`The last is: ${lines.at(-1)?.slice(0, 100).replace(/\t+/g, ' · ')}`}>
            <Button label="Clear" look="outlined" onPress={() => onChange('')} />
        </Notice>
    ) : (
        <TextBox
            label="Cells from a spreadsheet"
            keypad="cells"
            hint="Copy the rows with their header, and paste them here."
            error={
                tooLong
                    ? 'That is too much to paste, so none of it was taken. Import it in parts, each with the header.'
                    : undefined
            }
            maxLength={CUT_AT}
            value={value}
            onChange={take}
        />
    );
}
