import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = Readonly<{
  icon: IconName;
  title: string;
  /** What happens next, or what to do. */
  hint?: string;
  testID?: string;
  children?: ReactNode;
}>;

export function EmptyState({ icon, title, hint, testID, children }: EmptyStateProps) {
  return (
    <Card testID={testID} className="items-center py-8">
      <Icon name={icon} size={32} tone="muted" />
      <AppText size="heading" className="text-center">
        {title}
      </AppText>
      {hint ? (
        <AppText size="small" tone="muted" className="text-center">
          {hint}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
