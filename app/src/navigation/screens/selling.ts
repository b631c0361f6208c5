export type {OrderFilter} from '../routes';
