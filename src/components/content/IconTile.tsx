import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { createThemedStyles, radius } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
}

export function IconTile({ name, color }: IconTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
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
}));
