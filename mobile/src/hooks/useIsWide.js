import { useWindowDimensions } from 'react-native';

export const useIsWide = () => useWindowDimensions().width >= 1000;
