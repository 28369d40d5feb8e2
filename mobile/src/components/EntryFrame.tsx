import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

type EntryFrameProps = Readonly<{
  icon: IconName;
  title: string;
  lead?: string;
  testID?: string;
  children: ReactNode;
}>;

/** A screen that stands before the app: sign-in, or the lock. */
export function EntryFrame({ icon, title, lead, testID, children }: EntryFrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" testID={testID} className="flex-1 bg-background">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
      >
        <View role="main" className="w-full max-w-md grow justify-center gap-4 self-center p-4">
          <Card variant="brand" className="py-6">
            <Icon name={icon} size={40} tone="on-brand" />
            <AppText size="title" tone="on-brand" role="heading">
              {title}
            </AppText>
            {lead ? <AppText tone="on-brand-muted">{lead}</AppText> : null}
          </Card>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
