import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '@/components/theme/colors';
import { useTheme } from '@/components/theme/theme';

export const ICON_FONT_ASSETS = Feather.font;

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
