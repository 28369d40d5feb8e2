import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isPayable } from '@portal/contract/payments';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { InvoiceBadge } from '@/components/payments/InvoiceBadge';
import { PayButtons } from '@/components/payments/PayButtons';
import { PendingNotice } from '@/components/payments/PendingNotice';
import { ReceiptButton } from '@/components/payments/ReceiptButton';
import { RefundNotice } from '@/components/payments/RefundNotice';
import { Screen } from '@/components/Screen';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useInvoiceWords } from '@/hooks/useInvoiceWords';
import { useMoney } from '@/hooks/useMoney';
import { invoiceRead } from '@/store/reads/payments';

export function InvoiceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const words = useInvoiceWords();
  const money = useMoney();
  const read = useCachedRead(invoiceRead(id));
  const invoice = read.data;

  return (
    <Screen testID="invoice-screen" title={t('payments.invoice')} read={read}>
      {invoice && (
        <>
          <Card>
            <AppText strong>{words.purpose(invoice)}</AppText>
            <AppText size="title">{money(invoice.amountUzs)}</AppText>
            <AppText size="small" tone="muted">
              {words.when(invoice)}
            </AppText>
            <InvoiceBadge invoice={invoice} testID="invoice-state" />
          </Card>
          {invoice.pendingSince && invoice.provider && (
            <PendingNotice
              key={invoice.pendingSince}
              since={invoice.pendingSince}
              provider={words.channel(invoice.provider)}
              refresh={read.refresh}
            />
          )}
          {invoice.state === 'failed' && (
            <Banner tone="bad" icon="alert-circle" text={t('payments.failedHint')} />
          )}
          {invoice.refunds.map((refund) => (
            <RefundNotice key={refund.id} refund={refund} />
          ))}
          {isPayable(invoice) && <PayButtons invoice={invoice} />}
          {invoice.receiptUrl && <ReceiptButton url={invoice.receiptUrl} />}
        </>
      )}
    </Screen>
  );
}
