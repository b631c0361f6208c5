import {ExportScreen} from '../../screens/spreadsheets/ExportScreen';
import {ImportScreen} from '../../screens/spreadsheets/ImportScreen';
import type {ImportKind} from '../../screens/spreadsheets/useImport';
import type {Screens} from '../routes';

export type SpreadsheetStackRoutes = {Export: undefined};

export const SPREADSHEET_STACK: Screens<SpreadsheetStackRoutes> = {Export: () => ExportScreen};

export type SpreadsheetModalRoutes = {Import: {kind: ImportKind} | undefined};

export const SPREADSHEET_MODALS: Screens<SpreadsheetModalRoutes> = {Import: () => ImportScreen};
