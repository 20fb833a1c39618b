import type { PromoCodeInput } from './usePromoCode';
import { Icon, TextButton, TextField } from '../../components';
import { t } from '../../i18n';

const MAX_PROMO_CODE_LENGTH = 40;

export function PromoCodeField({ input }: { input: PromoCodeInput }) {
  const { text, setText, promoCode, error, isApplying, applyCode } = input;
  return (
    <TextField
      label={t('billing.promo.label')}
      isLabelHidden
      icon="pricetag-outline"
      value={text}
      onChangeText={setText}
      error={error}
      hint={promoCode && t('billing.promo.applied', { percent: promoCode.percentOff })}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_PROMO_CODE_LENGTH}
      returnKeyType="done"
      onSubmitEditing={applyCode}
      trailing={
        promoCode ? (
          <Icon name="checkmark-circle" size={22} color="success" />
        ) : (
          <TextButton
            label={t('billing.promo.apply')}
            isDisabled={isApplying}
            onPress={applyCode}
          />
        )
      }
    />
  );
}
