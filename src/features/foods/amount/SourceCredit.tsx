import { Text } from '../../../components';
import { t } from '../../../i18n';

/** The ODbL requires the `product` credit wherever a packaged product is shown. */
export function SourceCredit({ source }: { source: 'food' | 'product' | 'user' }) {
  return (
    <Text variant="footnote" color="textSecondary" align="center">
      {t(`foods.credit.${source}`)}
    </Text>
  );
}
