import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { createThemedStyles, radius } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { useIsNarrowWindow } from '../layout/windowSize';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
}

export function IconTile({ name, color }: IconTileProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.tile, isNarrow && styles.narrow]}>
      <Icon name={name} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceInset,
  },
  narrow: { width: 36, height: 36, borderRadius: radius.tile - 2 },
}));
