import { useTranslation } from 'react-i18next';
import type { Invoice } from '@portal/contract/payments';
import { useToday } from '@/hooks/useNow';
import { StatusBadge } from '../StatusBadge';

const LOOKS = {
  unpaid: { icon: 'ellipse-outline', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'bad' },
  pending: { icon: 'hourglass', tone: 'info' },
  paid: { icon: 'checkmark', tone: 'good' },
  failed: { icon: 'close', tone: 'bad' },
  void: { icon: 'ban', tone: 'muted' },
} as const;

export function InvoiceBadge({ invoice, testID }: Readonly<{ invoice: Invoice; testID?: string }>) {
  const { t } = useTranslation();
  const today = useToday();
  const state = invoice.state === 'unpaid' && invoice.dueDate < today ? 'overdue' : invoice.state;
  return <StatusBadge {...LOOKS[state]} label={t(`payments.states.${state}`)} testID={testID} />;
}
