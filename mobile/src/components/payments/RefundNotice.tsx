import { useTranslation } from 'react-i18next';
import type { Refund } from '@portal/contract/payments';
import { useFormat } from '@/hooks/useFormat';
import { useInvoiceWords } from '@/hooks/useInvoiceWords';
import { useMoney } from '@/hooks/useMoney';
import { dotted } from '@/utils/dotted';
import { Banner } from '../Banner';

export function RefundNotice({ refund }: Readonly<{ refund: Refund }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useInvoiceWords();
  const money = useMoney();
  const { amountUzs, provider, returnedAt } = refund;
  const facts = [
    money(amountUzs),
    words.channel(provider),
    returnedAt && format.moment(returnedAt),
  ];
  return (
    <Banner
      testID="refund"
      tone="info"
      icon="arrow-undo"
      text={t(returnedAt ? 'payments.returned' : 'payments.returning')}
      detail={dotted(facts)}
    />
  );
}
