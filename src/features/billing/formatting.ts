import type { Price } from '../../api';
import { t } from '../../i18n';
import { formatNumber, getLanguageTag } from '../../lib';

const BYTES_PER_MB = 1_000_000;
const BYTES_PER_GB = 1_000_000_000;

export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_GB
    ? t('billing.sizes.megabytes', { size: formatNumber(Math.ceil(byteCount / BYTES_PER_MB)) })
    : t('billing.sizes.gigabytes', { size: formatNumber(byteCount / BYTES_PER_GB) });
}

/** Formats a price less `percentOff`, rounded down as the checkout rounds it. */
export function formatPrice({ amount, currency }: Price, percentOff = 0): string {
  const priceFormat = new Intl.NumberFormat(getLanguageTag(), { style: 'currency', currency });
  const minorUnitFactor = 10 ** (priceFormat.resolvedOptions().maximumFractionDigits ?? 2);
  const minorUnitCount = Math.round(amount * minorUnitFactor);
  const discountedCount = Math.floor((minorUnitCount * (100 - percentOff)) / 100);
  return priceFormat.format(discountedCount / minorUnitFactor);
}
