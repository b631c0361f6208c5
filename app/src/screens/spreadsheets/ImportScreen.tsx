import {canSkipFaults} from '@feed-erp/domain';
import {type ReactElement, useState} from 'react';
import {ProgressBar} from 'react-native-paper';
import {Button} from '../../components/Button';
import {Choices} from '../../components/Choices';
import {choicesOf} from '../../components/Fields';
import {Block} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {FormFrame} from '../../containers/FormScreen';
import {Screen} from '../../containers/Screen';
import {WriteButton} from '../../containers/WriteButton';
import {chooseSpreadsheet} from '../../device/files';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useWarehouses} from '../../hooks/useWarehouses';
import {useWorkspace} from '../../hooks/useWorkspace';
import {type ImportKind, type RouteProps, useAppNavigation} from '../../navigation/routes';
import {counted} from '../../utils/formats';
import {DownloadButton} from './DownloadButton';
import {ImportCells} from './ImportCells';
import {ImportPreview} from './ImportPreview';
import {useImport} from './useImport';

const KIND_NAMES = {customers: 'Customers', products: 'Products'};
const NOUNS = {customers: 'customer', products: 'product'};
const ADVICE = {
    customers:
        'Each row needs a name, and may have a phone, town, credit limit, opening balance, price list and Sales Executive.',
    products:
        'A new product needs a name and a price, and may have opening stock. For new prices, SKU and price will do.',
};

export function ImportScreen({route: {params}}: RouteProps<'Import'>): ReactElement {
    const {toast} = useWorkspace();
    const navigation = useAppNavigation();
    const warehouses = useWarehouses().choices;
    const [kind, setKind] = useState<ImportKind>(params?.kind ?? 'customers');
    const [warehouseId, setWarehouseId] = useState<string>();
    const [pasted, setPasted] = useState('');
    const {checked, busy, failure, unconfirmed, check, setColumn, save, reset} = useImport(kind);
    const leave = useLeaveGuard(pasted.trim() !== '');

    function checkPasted(): Promise<void> {
        const bytes = new TextEncoder().encode(pasted);
        return check({name: 'Pasted cells', size: bytes.length, read: async () => bytes}, warehouseId);
    }

    async function checkFile(): Promise<void> {
        const file = await chooseSpreadsheet?.();
        return file && check(file, warehouseId);
    }

    async function saveAndClose(): Promise<void> {
        const saved = await save();
        if (saved) {
            const leftOut = saved.leftOut > 0 ? `, ${counted(saved.leftOut, 'row')} left out` : '';
            toast.setState({
                message: `Done: ${counted(saved.added, NOUNS[kind])} added, ${saved.updated} updated${leftOut}`,
                done: true,
            });
            leave(() => navigation.isFocused() && navigation.goBack());
        }
    }

    if (checked) {
        const {added, updated, leftOut} = checked.result;
        const rows = counted(added + updated, NOUNS[kind]);
        const offer = leftOut > 0 ? `Import ${rows}, leave out ${counted(leftOut, 'row')}` : `Import ${rows}`;
        const progress = busy === 'saving' ? `Saving ${rows}…` : 'Checking…';
        const footer = (
            <>
                {!!failure && <Notice tone={unconfirmed ? 'attention' : 'wrong'} text={failure} />}
                {busy && <Text role="status">{progress}</Text>}
                {busy && <ProgressBar indeterminate aria-label="Progress" />}
                <Button label="Go back" look="outlined" disabled={!!busy} onPress={reset} />
                {canSkipFaults(checked.result) && (
                    <WriteButton
                        label={unconfirmed ? 'Send again' : added + updated > 0 ? offer : 'Nothing to change'}
                        disabled={added + updated === 0}
                        busy={!!busy}
                        onPress={saveAndClose}
                    />
                )}
            </>
        );
        return (
            <Screen title="Import" modal footer={footer}>
                <ImportPreview
                    kind={kind}
                    name={checked.name}
                    result={checked.result}
                    onColumn={busy || unconfirmed ? undefined : setColumn}
                />
            </Screen>
        );
    }

    return (
        <FormFrame
            title="Import"
            failure={failure}
            locked={!!busy}
            footer={
                <WriteButton
                    label="Check the cells"
                    disabled={pasted.trim() === ''}
                    busy={!!busy}
                    onPress={checkPasted}
                />
            }>
            <Block>
                <Choices
                    flush
                    wrap
                    label="What to import"
                    choices={choicesOf(KIND_NAMES)}
                    value={kind}
                    onChange={setKind}
                />
                <Text color="muted">{ADVICE[kind]} Nothing is saved until you have seen what will be.</Text>
                {kind === 'products' && warehouses.length > 1 && (
                    <>
                        <Text kind="label">Opening stock goes to</Text>
                        <Choices
                            flush
                            wrap
                            label="Warehouse"
                            choices={warehouses}
                            value={warehouseId}
                            onChange={setWarehouseId}
                        />
                    </>
                )}
                {chooseSpreadsheet && (
                    <Button label="Choose a workbook or CSV file" icon="file-table-outline" onPress={checkFile} />
                )}
                <ImportCells value={pasted} onChange={setPasted} />
                <DownloadButton
                    label="Download a sample"
                    look="outlined"
                    endpoint="downloadSample"
                    input={{of: kind}}
                />
            </Block>
        </FormFrame>
    );
}
