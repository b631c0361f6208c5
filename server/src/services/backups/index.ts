export {getBackupStatus} from './status';
