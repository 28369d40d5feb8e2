export { InvoiceScreen as default } from '@/screens/InvoiceScreen';
