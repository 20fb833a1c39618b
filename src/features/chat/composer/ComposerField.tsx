import type { PropsWithChildren } from 'react';

import { Row } from '../../../components';
import { createThemedStyles, sizes } from '../../../theme';

/** The rounded frame between the composer's two round buttons. */
export function ComposerField({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Row fill gap="none" style={styles.field}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    borderRadius: sizes.touchTarget / 2 + sizes.border,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
