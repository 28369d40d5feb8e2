import { AppText } from './AppText';

export function SectionTitle({ children }: Readonly<{ children: string }>) {
  return (
    <AppText size="heading" role="heading" aria-level={2} className="pt-2">
      {children}
    </AppText>
  );
}
