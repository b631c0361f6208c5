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
    /** Left out, there is nothing to agree to. */
    confirm?: string;
    dismiss?: string;
    danger?: boolean;
}

/** Resolves to whether the user agreed. */
type Ask = (question: Question) => Promise<boolean>;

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
    const [open, setOpen] = useState<Question & {resolve(agreed: boolean): void}>();
    const ask = useCallback<Ask>(question => {
        Keyboard.dismiss();
        return new Promise(resolve => setOpen({...question, resolve}));
    }, []);

    function answer(agreed: boolean): void {
        setOpen(undefined);
        open?.resolve(agreed);
    }

    return (
        <AskContext.Provider value={ask}>
            {children}
            {open && (
                <Overlay label={open.title} onClose={() => answer(false)}>
                    <View style={[styles.sheet, {maxHeight: height * TALLEST, paddingBottom: bottom}]}>
                        <ScrollView>
                            <Block>
                                <Text kind="title" role="heading">
                                    {open.title}
                                </Text>
                                {!!open.text && <Text>{open.text}</Text>}
                                {open.facts && <Facts facts={open.facts} />}
                            </Block>
                        </ScrollView>
                        {/* The way back lies where the form's button was, so a double tap agrees to nothing. */}
                        <View style={styles.buttons}>
                            {!!open.confirm && (
                                <Button
                                    label={open.confirm}
                                    danger={open.danger}

                                    onPress={() => answer(true)}
                                />
                            )}
                            <Button label={open.dismiss ?? 'Go back'} look="outlined" onPress={() => answer(false)} />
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
