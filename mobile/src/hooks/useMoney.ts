import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Writes an amount of soum in the student's language. */
export function useMoney(): (amountUzs: number) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (amountUzs) => t('payments.amount', { amount: format.number(amountUzs) });
}
