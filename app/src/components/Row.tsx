import type {ReactElement, ReactNode} from 'react';
import {PixelRatio, View} from 'react-native';
import {GUTTER, hairline, themedStyles, type Tone} from '../styles/theme';
import {Checkbox, type CheckboxProps} from './Checkbox';
import {Glyph} from './Glyph';
import {shownTags, type TagList, Tags} from './Tag';
import {Tappable} from './Tappable';
import {Text} from './Text';

export interface RowProps {
    icon?: string;
    title: string;
    subtitle?: string;
    /** A third line. */
    detail?: string;
    tags?: TagList;
    figure?: string;
    figureTone?: Tone;
    /** The expected figure, struck through beside the real one. */
    expected?: string;
    /** Under the figure. */
    caption?: string;
    /** The figures that it is worked out from. They recede to the last line, and it is drawn larger. */
    workings?: string;
    /** A box to tick at the left, apart from the row's own tap. */
    checkbox?: CheckboxProps;
    /** A second control, in place of the chevron. */
    action?: ReactNode;
    /** The icon at the end of a row that can be tapped. */
    cue?: string;
    onPress?(): void;
}

export function Row(props: RowProps): ReactElement {
    const {icon, title, subtitle, detail, tags, figure, figureTone, expected, caption, workings} = props;
    const {checkbox, action, cue, onPress} = props;
    const styles = useStyles();
    const figureWords = [figure, caption, expected && `in place of ${expected}`].filter(Boolean).join(' ');
    const label = [title, subtitle, workings, figureWords, detail, ...shownTags(tags).map(tag => tag.label)]
        .filter(Boolean)
        .join(', ');
    const underTitle = workings ? [subtitle, detail].filter(Boolean).join('\n') : subtitle;
    const lastLine = workings ?? detail;
    const glyph = !!icon && <Glyph name={icon} />;
    const body = (
        <View style={styles.body}>
            <View style={styles.columns}>
                <View style={[styles.words, checkbox && styles.narrowWords]}>
                    <Text>{title}</Text>
                    {!!underTitle && (
                        <Text kind="note" color="muted">
                            {underTitle}
                        </Text>
                    )}
                </View>
                {!!figureWords && (
                    <View style={styles.figures}>
                        {!!figure && (
                            <Text kind={workings ? 'headline' : 'figure'} color={figureTone} style={styles.right}>
                                {!!expected && (
                                    <Text color="muted" struck>
                                        {expected}
                                    </Text>
                                )}
                                {expected ? ` ${figure}` : figure}
                            </Text>
                        )}
                        {!!caption && (
                            <Text kind="note" color="muted" style={styles.right}>
                                {caption}
                            </Text>
                        )}
                    </View>
                )}
            </View>
            {!!lastLine && (
                <Text kind="note" color={workings ? 'faint' : 'muted'}>
                    {lastLine}
                </Text>
            )}
            <Tags tags={tags} />
        </View>
    );
    const shared = !!(action || checkbox);
    const place = shared ? [styles.besideControl, checkbox && styles.afterCheckbox] : styles.divided;
    const main = onPress ? (
        <Tappable label={label} name={title} onPress={onPress} style={[styles.main, styles.tight, place]}>
            {glyph}
            {body}
            {!action && <Glyph name={cue ?? 'chevron-right'} />}
        </Tappable>
    ) : (
        <View accessible role="group" aria-label={label} style={[styles.main, place]}>
            {glyph}
            {body}
        </View>
    );
    return shared ? (
        <View style={[styles.withControl, styles.divided, !!action && styles.withAction]}>
            {checkbox && <Checkbox {...checkbox} />}
            {main}
            {action}
        </View>
    ) : (
        main
    );
}

const useStyles = themedStyles(colors => ({
    divided: hairline(colors),
    withControl: {flexDirection: 'row', alignItems: 'center'},
    withAction: {paddingRight: 4},
    besideControl: {flex: 1},
    afterCheckbox: {paddingLeft: 0},
    main: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 56,
        paddingLeft: GUTTER,
        paddingRight: GUTTER,
        paddingVertical: 10,
    },
    tight: {paddingRight: 8},
    body: {flex: 1, gap: 2},
    columns: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    // With less room than this for the words, the figure drops under them.
    words: {flexGrow: 1, flexShrink: 1, flexBasis: 130 * PixelRatio.getFontScale(), gap: 2},
    narrowWords: {flexBasis: 112 * PixelRatio.getFontScale()},
    figures: {marginLeft: 'auto', maxWidth: '100%'},
    right: {textAlign: 'right'},
}));
