import { t } from 'i18next';

import { isolateLeftToRight } from './text';

export const BYTES_PER_MB = 1024 * 1024;

/** Converts a decimal string of the API to whole dirhams, which add and subtract exactly. */
export function parseDirhams(amountQar: string): number {
  const [riyals = '', fraction = ''] = amountQar.split('.');
  return Number(riyals + fraction.padEnd(2, '0'));
}

export function formatDirhams(dirhams: number): string {
  const digits = String(Math.abs(dirhams)).padStart(3, '0');
  const riyals = digits.slice(0, -2).replace(/\B(?=([0-9]{3})+$)/g, ',');
  const amount = `${riyals}.${digits.slice(-2)}`;
  return t('common.amount', { amount: dirhams < 0 ? isolateLeftToRight(`−${amount}`) : amount });
}

export function formatAmount(amountQar: string): string {
  return formatDirhams(parseDirhams(amountQar));
}

export function formatFee(feeQar: string): string {
  return parseDirhams(feeQar) === 0 ? t('common.free') : formatAmount(feeQar);
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? t('common.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
    : t('common.megabytes', { size: (sizeBytes / BYTES_PER_MB).toFixed(1) });
}

/** `+974 3312 3456`. A number of another country stays in E.164. */
export function formatMobile(mobile: string): string {
  return isolateLeftToRight(mobile.replace(/^(\+974)([0-9]{4})([0-9]{4})$/, '$1\u00A0$2\u00A0$3'));
}
