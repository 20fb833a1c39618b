import { View } from 'react-native';

import { createThemedStyles, sizes } from '../../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: sizes.border, backgroundColor: colors.outline },
}));
