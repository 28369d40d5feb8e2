import { lazy, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { placeInPdf } from '@/utils/study';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Loadable } from './Loadable';
import { MaterialFrame, type ViewerProps } from './MaterialFrame';

const PdfPages = lazy(() => import('./PdfPages'));

export function PdfViewer({ material, place }: ViewerProps) {
  const { t } = useTranslation();
  const [page, setPage] = useState(place.currentPlace().pagePos);
  const [total, setTotal] = useState<number>();

  function onPage(shown: number, count: number) {
    setPage(shown);
    setTotal(count);
    place.report(placeInPdf(shown, count));
  }

  const pager = total !== undefined && (
    <View className="flex-row items-center justify-between">
      <RoundButton
        testID="previous-page"
        icon="chevron-back"
        label={t('study.previousPage')}
        disabled={page <= 1}
        onPress={() => setPage(page - 1)}
      />
      <AppText testID="page-number" tabular aria-live="polite">
        {t('study.pageOf', { page, total })}
      </AppText>
      <RoundButton
        testID="next-page"
        icon="chevron-forward"
        label={t('study.nextPage')}
        disabled={page >= total}
        onPress={() => setPage(page + 1)}
      />
    </View>
  );
  const fileId = material.url.replaceAll('/', '-');
  return (
    <MaterialFrame material={material} place={place} footer={pager}>
      <Loadable url={material.url}>
        {(link, onError) => <PdfPages {...{ link, fileId, page, onPage, onError }} />}
      </Loadable>
    </MaterialFrame>
  );
}
