import type {ComponentProps, ReactElement} from 'react';
import {SendTextButton} from '../components/SendTextButton';
import type {Read} from '../hooks/useRead';
import {useOffline, useWorkspace} from '../hooks/useWorkspace';
import {paragraphs} from '../utils/message';

interface Props extends ComponentProps<typeof SendTextButton> {
    /** Where the text's figures come from. */
    read: Read<unknown>;
}

/** Sends a text under the company's name. Its reader cannot see the screen's banner, so it says itself if it is stale. */
export function SendDocument({read, text, ...button}: Props): ReactElement {
    const {company, formats} = useWorkspace();
    const stale = useOffline() || !!read.error || read.outdated;

    function whole(): string {
        const age = read.asOf > 0 && `As of ${formats.fullMoment(read.asOf)}.`;
        return paragraphs([company.name, text()], stale ? ['These figures may be out of date.', age] : []);
    }

    return <SendTextButton {...button} text={whole} />;
}
