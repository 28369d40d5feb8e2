import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportCrash } from '@/services/crashReports';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function CrashScreen({ error, retry }: Readonly<ErrorBoundaryProps>) {
  const { t } = useTranslation();
  useEffect(() => reportCrash(error), [error]);
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <EmptyState testID="crash-screen" icon="warning-outline" title={t('common.crashed')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}
