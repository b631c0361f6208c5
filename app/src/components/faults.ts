import {createContext, type RefObject, useContext, useEffect, useRef, useState} from 'react';
import type {ScrollView, View} from 'react-native';
import {hideKeyboard} from '../device/keyboard';
import {GUTTER} from '../styles/theme';

type Mark = RefObject<View | null>;
type SetMarks = (update: (marks: Mark[]) => Mark[]) => void;

interface FaultScroll {
    /** Something in the form is marked in red. */
    marked: boolean;
    /** Scrolls to the first of those, once the form has next been drawn. */
    show(): void;
    scroll: RefObject<ScrollView | null>;
    /** What is scrolled. */
    content: RefObject<View | null>;
    setMarks: SetMarks;
}

/** A mark lies under its field, and the tallest field is a product with its quantity. */
const FIELD_HEIGHT = 170;

export const MarksContext = createContext<SetMarks>(() => undefined);

/** The ref for a view that says in red what is wrong, so that the form around it can scroll there. */
export function useFaultMark(shown: boolean): Mark {
    const setMarks = useContext(MarksContext);
    const mark = useRef<View>(null);
    useEffect(() => {
        if (!shown) {
            return undefined;
        }
        setMarks(marks => [...marks, mark]);
        return () => setMarks(marks => marks.filter(each => each !== mark));
    }, [shown, setMarks]);
    return mark;
}

function heightOf({current: scroll}: FaultScroll['scroll']): Promise<number> {
    const frame = scroll?.getNativeScrollRef();
    return new Promise(resolve =>
        frame ? frame.measure((_x, _y, _width, height) => resolve(height)) : resolve(Infinity),
    );
}

/** How far to scroll to show a mark, with as much of its field as there is `room` for. */
function offsetFor({current: mark}: Mark, {current: content}: Mark, room: number): Promise<number> {
    return new Promise(
        resolve =>
            content &&
            mark?.measureLayout(content, (_left, top, _width, height) =>
                resolve(top - Math.min(FIELD_HEIGHT, Math.max(room - height - GUTTER, 0))),
            ),
    );
}

/** Knows what a form has marked in red, and scrolls it there. */
export function useFaultScroll(): FaultScroll {
    const scroll = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const [marks, setMarks] = useState<Mark[]>([]);
    const [wanted, setWanted] = useState(false);
    const [asked, setAsked] = useState(0);

    // Through `wanted`, so that the marks which the same attempt has drawn are counted first.
    useEffect(() => setWanted(asked > 0), [asked]);
    useEffect(() => {
        if (!wanted) {
            return;
        }
        setWanted(false);
        if (marks.length > 0) {
            // An open keyboard keeps the focused field in sight, and a closing one scrolls back to where it opened.
            void hideKeyboard()
                .then(() => heightOf(scroll))
                .then(room => Promise.all(marks.map(mark => offsetFor(mark, content, room))))
                .then(offsets => scroll.current?.scrollTo({y: Math.max(Math.min(...offsets), 0)}));
        }
    }, [wanted, marks]);

    return {scroll, content, setMarks, marked: marks.length > 0, show: () => setAsked(count => count + 1)};
}
