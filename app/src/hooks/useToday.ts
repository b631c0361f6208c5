import {useWorkspace} from './useWorkspace';

/** The company's date, such as `2027-01-06`. Every screen is drawn again when it moves on. */
export function useToday(): string {
    return useWorkspace().formats.today;
}
