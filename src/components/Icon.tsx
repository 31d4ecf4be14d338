import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'onSurface' }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** The icon renderer for Paper's own components. */
export function renderPaperIcon(props: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={props.name as IconName}
      size={props.size}
      color={props.color}
    />
  );
}
