import { useTranslation } from 'react-i18next';
import { PROVIDER_NAMES, type Channel, type Invoice } from '@portal/contract/payments';
import { dotted } from '@/utils/dotted';
import { useFormat } from './useFormat';

export function useInvoiceWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const channel = (name: Channel) => (name === 'bank' ? t('payments.bank') : PROVIDER_NAMES[name]);
  return {
    channel,
    purpose: ({ kind, description }: Invoice) => dotted([t(`payments.kinds.${kind}`), description]),
    /** When and how it was paid, or else when it is due. */
    when: ({ paidAt, provider, dueDate }: Invoice) =>
      paidAt && provider
        ? `${format.day(format.dayOf(paidAt), 'withYear')} · ${channel(provider)}`
        : t('payments.due', { date: format.day(dueDate, 'withYear') }),
  };
}
