import { checkoutSchema, type Provider } from '@portal/contract/payments';
import { refreshTopics } from '@/store';
import { invoiceRead } from '@/store/reads/payments';
import { checkoutBrowser } from './checkoutBrowser';
import { request } from './session';

// Not awaited: a browser blocks a window that opens long after the tap.
const refreshInvoices = () => void refreshTopics(['invoices']);

export async function payInvoice(id: string, provider: Provider): Promise<void> {
  const path = `${invoiceRead(id).path}/pay`;
  const body = { provider, client: checkoutBrowser.client };
  const { checkoutUrl } = await request({ method: 'POST', path, body }, checkoutSchema).finally(
    refreshInvoices,
  );
  await checkoutBrowser.open(checkoutUrl);
  refreshInvoices();
}
