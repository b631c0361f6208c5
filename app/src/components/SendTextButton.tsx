import {type ReactElement, useEffect, useState} from 'react';
import {shareText} from '../device/share';
import {Button, type ButtonProps, IconButton} from './Button';
import {useAsk} from './Questions';

interface Props extends Partial<Pick<ButtonProps, 'label' | 'look' | 'grow' | 'disabled'>> {
    /** For the top bar, or the end of a row. */
    iconOnly?: boolean;
    text(): string;
}

const COPIED_MS = 4_000;

/** Hands a text to the app that the user chooses. It says "Copied" itself, since a form has no strip for "Done". */
export function SendTextButton({label = 'Send as text', iconOnly, text, ...button}: Props): ReactElement {
    const ask = useAsk();
    const [copied, setCopied] = useState(false);
    useEffect(() => {
        const timer = copied ? setTimeout(() => setCopied(false), COPIED_MS) : undefined;
        return () => clearTimeout(timer);
    }, [copied]);

    function send(): void {
        shareText(text()).then(
            outcome => setCopied(outcome === 'copied'),
            () => ask({title: 'Nothing was sent', text: 'This device would not share the text.', dismiss: 'Close'}),
        );
    }

    if (copied) {
        return (
            <Button
                look={iconOnly ? 'bare' : 'outlined'}
                {...button}
                label="Copied"
                icon={iconOnly ? undefined : 'check'}
                onPress={send}
            />
        );
    }
    const Kind = iconOnly ? IconButton : Button;
    return <Kind look="outlined" {...button} label={label} icon="share-variant" onPress={send} />;
}
