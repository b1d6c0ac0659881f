import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
