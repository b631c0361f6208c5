import type {ChosenFile} from './files';

export type {ChosenFile};

export function chooseSpreadsheet(): Promise<ChosenFile | undefined> {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: '.xlsx,.csv,.tsv,.txt'});
    return new Promise(resolve => {
        input.oncancel = input.onchange = () => {
            const file = input.files?.[0];
            resolve(
                file && {name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer())},
            );
        };
        input.click();
    });
}
