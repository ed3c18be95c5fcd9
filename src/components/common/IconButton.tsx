import { fixedColors, radii, sizes } from '@core/tokens';

import { layout } from '@/constants/layout';
import { createThemedStyles } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'textMuted', outlined: 'text', onHeader: 'onHeader' } as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({ icon, variant = 'plain', ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.plain, styles[variant], props.isDisabled && layout.disabled]}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  onHeader: { backgroundColor: fixedColors.headerTile },
}));
