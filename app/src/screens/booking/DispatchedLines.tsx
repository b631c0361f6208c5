import {Fragment, type ReactElement} from 'react';
import {Block, SectionHeader} from '../../components/Layout';
import {useToldApart} from '../../hooks/useToldApart';
import {useWorkspace} from '../../hooks/useWorkspace';
import {describeBilled} from '../../utils/terms';
import {countLine} from '../drafts/pricing';
import {LineTerms} from './LineTerms';
import type {OrderForm} from './useOrderForm';

/** The lines of a bill that is being corrected, of which only the terms can change. */
export function DispatchedLines({form}: {form: OrderForm}): ReactElement[] {
    const {formats} = useWorkspace();
    const {lines} = form.draft;
    const named = useToldApart()(form.draft).lines;
    return lines.map((line, index) => (
        <Fragment key={line.productId}>
            <SectionHeader
                title={(named[index] ?? line).productName}
                total={describeBilled(countLine(line), formats)}
            />
            <Block>
                <LineTerms
                    form={form}
                    line={line}
                    onChange={changed => form.change({lines: lines.map(each => (each === line ? changed : each))})}
                />
            </Block>
        </Fragment>
    ));
}
