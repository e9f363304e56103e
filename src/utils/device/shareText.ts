import { Share } from 'react-native';

export type ShareText = (message: string) => Promise<'offered' | 'copied'>;

export const shareText: ShareText = (message) => Share.share({ message }).then(() => 'offered');
