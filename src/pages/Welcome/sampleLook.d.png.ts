import type { ImageSourcePropType } from 'react-native';

declare const picture: ImageSourcePropType;
export default picture;
