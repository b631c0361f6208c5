import type {Company} from '@feed-erp/domain';
import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {createFormats, type Formats} from '../utils/formats';

/** A phone's timers stop while it sleeps, and its clock can be set, so no single wait is trusted to last the night. */
const LONGEST_WAIT_MS = 60_000;

/** The company's formats, as a new object on each of its days, so that whatever says "Today" is drawn again. */
export function useFormats({currency, timeZone}: Company): Formats & {today: string} {
    const shared = useMemo(() => createFormats({currency, timeZone}), [currency, timeZone]);
    const [today, setToday] = useState(() => shared.dayKey(Date.now()));
    useEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        function look(): void {
            clearTimeout(timer);
            setToday(shared.dayKey(Date.now()));
            timer = setTimeout(look, Math.min(shared.msToMidnight(), LONGEST_WAIT_MS));
        }
        look();
        const foreground = AppState.addEventListener('change', look);
        return () => {
            clearTimeout(timer);
            foreground.remove();
        };
    }, [shared]);
    return useMemo(() => ({...shared, today}), [shared, today]);
}
