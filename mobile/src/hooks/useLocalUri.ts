import { useEffect, useState } from 'react';
import { fileShelf } from '@/services/fileShelf';
import type { LocalFile } from '@/types/device';

/** An address from which to show a file that waits on this device. */
export function useLocalUri(file: LocalFile): string | undefined {
  const [found, setFound] = useState<{ key: string; uri: string }>();
  const known = found?.key === file.key;
  useEffect(() => {
    if (known) return;
    // A file that is gone is reported when it is sent.
    fileShelf.uriOf(file).then(
      (uri) => setFound({ key: file.key, uri }),
      () => {},
    );
  }, [file, known]);
  return known ? found.uri : undefined;
}
