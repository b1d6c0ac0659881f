import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { useTheme } from './theme/useTheme';

/** A decorative Material Design icon; color is the name of a theme color. */
export const Icon = memo(function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
});
