import {createContext, type ReactElement, type ReactNode, useCallback, useContext, useState} from 'react';
import {Keyboard, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER} from '../styles/theme';
import {Button} from './Button';
import {Block, type Fact, Facts} from './Layout';
import {Overlay} from './Overlay';
import {Text} from './Text';

export interface Question {
    title: string;
    text?: string;
    facts?: (Fact | false | null)[];
    /** Other records to compare with, each as its name and some lines under it. */
    records?: string[][];
    /** Left out, there is nothing to agree to. */
    confirm?: string;
    /** For a question whose "no" does something too, so that going back must be a third way out. */
    deny?: string;
    dismiss?: string;
    danger?: boolean;
}

/** True for `confirm`, false for `deny`, and nothing if the user went back. */
type Answer = boolean | undefined;
type Ask = (question: Question) => Promise<Answer>;

const AskContext = createContext<Ask>(() => Promise.reject(new Error('useAsk needs a QuestionHost above it')));

export function useAsk(): Ask {
    return useContext(AskContext);
}

/** As a share of the window, which may also hold a status bar and a tab bar. */
const TALLEST = 0.82;

/** Lets the screen inside ask a question, which rises from the bottom. */
export function QuestionHost({children}: {children: ReactNode}): ReactElement {
    const {height} = useWindowDimensions();
    const {bottom} = useSafeAreaInsets();
    const [open, setOpen] = useState<Question & {resolve(agreed: Answer): void}>();
    const ask = useCallback<Ask>(question => {
        Keyboard.dismiss();
        return new Promise(resolve => setOpen({...question, resolve}));
    }, []);

    function answer(agreed: Answer): void {
        setOpen(undefined);
        open?.resolve(agreed);
    }

    return (
        <AskContext.Provider value={ask}>
            {children}
            {open && (
                <Overlay label={open.title} onClose={() => answer(undefined)}>
                    <View style={[styles.sheet, {maxHeight: height * TALLEST, paddingBottom: bottom}]}>
                        <ScrollView>
                            <Block>
                                <Text kind="title" role="heading">
                                    {open.title}
                                </Text>
                                {!!open.text && <Text>{open.text}</Text>}
                                {open.facts && <Facts facts={open.facts} />}
                                {open.records?.map(([name, ...lines], index) => (
                                    <View key={index}>
                                        <Text kind="strong">{name}</Text>
                                        {lines.map((line, place) => (
                                            <Text key={place}>{line}</Text>
                                        ))}
                                    </View>
                                ))}
                            </Block>
                        </ScrollView>
                        {/* The way back lies where the form's button was, so a double tap agrees to nothing. */}
                        <View style={styles.buttons}>
                            {!!open.confirm && (
                                <Button label={open.confirm} danger={open.danger} onPress={() => answer(true)} />
                            )}
                            {!!open.deny && <Button label={open.deny} look="outlined" onPress={() => answer(false)} />}
                            <Button
                                label={open.dismiss ?? 'Go back'}
                                look="outlined"
                                onPress={() => answer(undefined)}
                            />
                        </View>
                    </View>
                </Overlay>
            )}
        </AskContext.Provider>
    );
}

const styles = StyleSheet.create({
    sheet: {paddingTop: 4},
    buttons: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10},
});
