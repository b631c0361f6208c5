import {useState} from 'react';

interface Fold {
    open: boolean;
    /** The icon for the control that opens and closes it. */
    cue: string;
    toggle(): void;
}

/** Fields that are folded away. A fault among them opens them, and they stay open once it is put right. */
export function useFold(faulty: boolean): Fold {
    const [open, setOpen] = useState(faulty);
    if (faulty && !open) {
        setOpen(true);
    }
    return {open, cue: open ? 'chevron-up' : 'chevron-down', toggle: () => setOpen(!open)};
}
