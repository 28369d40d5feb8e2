import { router } from 'expo-router';
import { View } from 'react-native';
import type { Invoice } from '@portal/contract/payments';
import { useInvoiceWords } from '@/hooks/useInvoiceWords';
import { useMoney } from '@/hooks/useMoney';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { InvoiceBadge } from './InvoiceBadge';

export function InvoiceRow({ invoice }: Readonly<{ invoice: Invoice }>) {
  const words = useInvoiceWords();
  const money = useMoney();
  return (
    <ListRow
      testID={`${invoice.receiptUrl ? 'receipt' : 'invoice'}-row`}
      title={words.purpose(invoice)}
      detail={words.when(invoice)}
      onPress={() => router.push(`/invoice/${invoice.id}`)}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <AppText size="heading">{money(invoice.amountUzs)}</AppText>
        <InvoiceBadge invoice={invoice} />
      </View>
    </ListRow>
  );
}
