import {Share} from 'react-native';

/**
 * Opens the system's share sheet. Whether anything was sent is unknown: Android answers as the sheet opens, and iOS
 * gives no answer when the user backs out of the app that they chose.
 */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
    await Share.share({message});
    return 'offered';
}
