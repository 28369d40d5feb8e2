import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';

type SettingCardProps = Readonly<{ title: string; hint?: string; children: ReactNode }>;

export function SettingCard({ title, hint, children }: SettingCardProps) {
  return (
    <Card>
      <AppText strong role="heading" aria-level={2}>
        {title}
      </AppText>
      {hint ? (
        <AppText size="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
