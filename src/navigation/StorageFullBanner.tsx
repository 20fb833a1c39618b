import { View } from 'react-native';

import { Banner } from '../components';
import { selectIsStorageFull } from '../entries';
import { t } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { createThemedStyles, spacing } from '../theme';

export function StorageFullBanner() {
  const styles = useStyles();
  const isStorageFull = useAppSelector(selectIsStorageFull);
  if (!isStorageFull) return null;

  return (
    <View style={styles.container}>
      <Banner title={t('errors.storageFull.title')} message={t('errors.storageFull.message')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
}));
