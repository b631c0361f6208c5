import type {ReactElement} from 'react';
import {Notice} from './Notice';

/** Stands above the results of a search that was corrected, so that they do not pass for what was typed. */
export function SpellingNotice({correctedFrom}: {correctedFrom: string | undefined}): ReactElement | null {
    return correctedFrom ? (
        <Notice strip tone="attention" text={`No match for “${correctedFrom}”. Showing similar spellings.`} />
    ) : null;
}
