import {IMPORT_FIELDS, type ImportResult} from '@feed-erp/domain';
import {Fragment, type ReactElement, useState} from 'react';
import {Choices} from '../../components/Choices';
import {choicesOf} from '../../components/Fields';
import {SectionHeader} from '../../components/Layout';
import {Row} from '../../components/Row';
import type {ImportKind} from '../../navigation/routes';

export interface ColumnsProps {
    kind: ImportKind;
    result: ImportResult;
    /** Left out while the columns cannot be changed. */
    onColumn?(letter: string, field: string | null): void;
}

const NOTHING = 'nothing';

/** Each column of the file and what it is taken for. A tap opens the choices under it. */
export function ImportColumns({kind, result: {headerRow, sheetColumns}, onColumn}: ColumnsProps): ReactElement {
    const [open, setOpen] = useState<string>();
    const names: Record<string, string> = {...IMPORT_FIELDS[kind], [NOTHING]: 'Not used'};

    function choose(letter: string, field: string): void {
        setOpen(undefined);
        onColumn?.(letter, field === NOTHING ? null : field);
    }

    return (
        <>
            <SectionHeader title={`Columns, as headed in row ${headerRow}`} />
            {sheetColumns.map(({letter, header, sample, field}) => (
                <Fragment key={letter}>
                    <Row
                        title={header || `Column ${letter}`}
                        subtitle={sample}
                        tags={[{label: names[field ?? NOTHING] ?? '', tone: field ? 'info' : 'plain'}]}
                        cue={open === letter ? 'chevron-up' : 'chevron-down'}
                        onPress={onColumn && (() => setOpen(open === letter ? undefined : letter))}
                    />
                    {onColumn && open === letter && (
                        <Choices
                            wrap
                            label={`Column ${letter} is`}
                            choices={choicesOf(names)}
                            value={field ?? NOTHING}
                            onChange={chosen => choose(letter, chosen)}
                        />
                    )}
                </Fragment>
            ))}
        </>
    );
}
