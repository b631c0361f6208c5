import {createContext, type ReactElement, type ReactNode, useCallback, useContext, useEffect, useState} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, themedStyles} from '../styles/theme';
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

/** A question that follows another has its button in the same place, where a double tap would agree to it unread. */
const DOUBLE_TAP_MS = 400;

/** Lets the screen inside ask a question, which rises from the bottom. */
export function QuestionHost({children}: {children: ReactNode}): ReactElement {
    const styles = useStyles();
    const {bottom} = useSafeAreaInsets();
    const [open, setOpen] = useState<Question & {resolve(agreed: boolean): void}>();
    const ask = useCallback<Ask>(question => {
        Keyboard.dismiss();
        return new Promise(resolve => setOpen({...question, resolve}));
    }, []);

    const [justAgreed, setJustAgreed] = useState(false);
    useEffect(() => {
        const timer = justAgreed ? setTimeout(() => setJustAgreed(false), DOUBLE_TAP_MS) : undefined;
        return () => clearTimeout(timer);
    }, [justAgreed]);

    function answer(agreed: boolean): void {
        setJustAgreed(agreed);
        setOpen(undefined);
        open?.resolve(agreed);
    }

    return (
        <AskContext.Provider value={ask}>
            <View style={styles.screen} aria-hidden={!!open}>
                {children}
            </View>
            {open && (
                <Overlay label={open.title} onClose={() => answer(false)}>
                    <View style={[styles.sheet, {paddingBottom: bottom}]}>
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
                                    disabled={justAgreed}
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

const useStyles = themedStyles(colors => ({
    screen: {flex: 1},
    sheet: {
        maxHeight: '88%',
        paddingTop: 4,
        borderTopLeftRadius: 18,
        borderTopRightRadius: 18,
        backgroundColor: colors.surface,
    },
    buttons: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10},
}));
