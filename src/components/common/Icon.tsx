import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'textMuted' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useColor(color)} />;
}
