import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVIDER_NAMES, type InvoiceDetail, type Provider } from '@portal/contract/payments';
import { useAction } from '@/hooks/useAction';
import { payInvoice } from '@/services/payments';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { SectionTitle } from '../SectionTitle';

export function PayButtons({ invoice }: Readonly<{ invoice: InvoiceDetail }>) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Provider>();
  const paying = useAction((provider: Provider) => {
    setChosen(provider);
    return payInvoice(invoice.id, provider);
  });
  if (invoice.providers.length === 0) {
    return <Banner tone="info" icon="business" text={t('payments.noProviders')} />;
  }
  const pending = invoice.state === 'pending';
  return (
    <>
      {pending && <SectionTitle>{t('payments.startAgain')}</SectionTitle>}
      {invoice.providers.map((provider) => (
        <Button
          key={provider}
          testID={`pay-${provider}`}
          icon="card"
          variant={pending ? 'secondary' : 'primary'}
          label={t('payments.payWith', { provider: PROVIDER_NAMES[provider] })}
          busy={paying.busy && chosen === provider}
          disabled={paying.busy && chosen !== provider}
          onPress={() => paying.run(provider)}
        />
      ))}
      <ErrorBanner code={paying.errorCode} />
    </>
  );
}
