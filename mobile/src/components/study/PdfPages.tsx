import { useEffect, useRef, useState } from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfPagesProps } from '@/types/study';
import { Spinner } from '../Spinner';

const FILL = { flex: 1, backgroundColor: 'transparent' };

export default function PdfPages({ link, fileId, page, onPage, onError }: PdfPagesProps) {
  const viewer = useRef<PdfRef>(null);
  // A change of the `page` prop reloads the document, so later pages are asked for by command.
  const [firstPage] = useState(page);
  const shown = useRef(page);
  const turned = (current: number, count: number) => onPage((shown.current = current), count);
  useEffect(() => {
    if (page !== shown.current) viewer.current?.setPage(page);
  }, [page]);

  return (
    <Pdf
      ref={viewer}
      source={{ uri: link, cache: true, cacheFileName: `${fileId}.pdf` }}
      // The library trusts every certificate unless told otherwise.
      trustAllCerts={false}
      horizontal
      enablePaging
      page={firstPage}
      style={FILL}
      renderActivityIndicator={() => <Spinner />}
      onLoadComplete={(count) => turned(Math.min(shown.current, count), count)}
      onPageChanged={turned}
      onError={onError}
    />
  );
}
