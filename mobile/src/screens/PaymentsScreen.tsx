import { useTranslation } from 'react-i18next';
import { isPayable, type Invoice } from '@portal/contract/payments';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { InvoiceRow } from '@/components/payments/InvoiceRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { TopFirst } from '@/components/TopFirst';
import { useCachedRead } from '@/hooks/useCachedRead';
import { useMoney } from '@/hooks/useMoney';
import { invoicesRead } from '@/store/reads/payments';

const rowOf = (invoice: Invoice) => <InvoiceRow key={invoice.id} invoice={invoice} />;

export function PaymentsScreen() {
  const { t } = useTranslation();
  const money = useMoney();
  const read = useCachedRead(invoicesRead);
  const invoices = read.data?.invoices ?? [];
  const due = invoices.filter(isPayable);
  const paid = invoices
    .filter(({ state }) => state === 'paid')
    .sort((a, b) => Date.parse(b.paidAt ?? '') - Date.parse(a.paidAt ?? ''));
  const receiptsTitle = <SectionTitle key="receipts">{t('payments.receipts')}</SectionTitle>;

  return (
    <Screen testID="payments-screen" title={t('navigation.payments')} read={read}>
      {due.length > 0 && (
        <Card variant="brand" testID="balance">
          <AppText size="small" tone="on-brand-muted">
            {t('payments.balance')}
          </AppText>
          <AppText size="title" tone="on-brand">
            {money(due.reduce((sum, { amountUzs }) => sum + amountUzs, 0))}
          </AppText>
        </Card>
      )}
      {read.data && due.length === 0 && (
        <EmptyState
          icon="checkmark-circle"
          title={t('payments.nothingDue')}
          hint={t('payments.nothingDueHint')}
        />
      )}
      <TopFirst count={6}>
        {[...due.map(rowOf), ...(paid.length > 0 ? [receiptsTitle] : []), ...paid.map(rowOf)]}
      </TopFirst>
    </Screen>
  );
}
