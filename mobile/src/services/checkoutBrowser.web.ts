import { openBrowserAsync } from 'expo-web-browser';
import type { CheckoutBrowser } from '@/types/payments';

export const checkoutBrowser: CheckoutBrowser = { client: 'web', open: openBrowserAsync };
