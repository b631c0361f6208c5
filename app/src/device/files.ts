export interface ChosenFile {
    name: string;
    size: number;
    read(): Promise<Uint8Array>;
}

/** The phone app has no file library, and takes pasted cells. It resolves to nothing when the user backs out. */
export const chooseSpreadsheet: (() => Promise<ChosenFile | undefined>) | undefined = undefined;
