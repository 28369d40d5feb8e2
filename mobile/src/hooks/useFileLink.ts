import { useEffect, useState } from 'react';
import { onFreshChance } from '@/services/presence';
import { linkToFile } from '@/services/uploads';
import { codeOf } from '@/utils/failure';

interface FileLink {
  url?: string;
  link?: string;
  errorCode?: string;
}

/** A loadable address for a stored file. It stays the same while the screen is open. */
export function useFileLink(url: string | undefined) {
  const [found, setFound] = useState<FileLink>({});
  const [attempt, setAttempt] = useState(0);
  const { link, errorCode } = found.url === url ? found : ({} as FileLink);
  const retry = () => setAttempt((count) => count + 1);

  useEffect(() => {
    if (!url) return undefined;
    let wanted = true;
    const settle = (result: FileLink) => wanted && setFound({ url, ...result });
    linkToFile(url).then(
      (address) => settle({ link: address }),
      (error: unknown) => settle({ errorCode: codeOf(error) }),
    );
    return () => void (wanted = false);
  }, [url, attempt]);

  useEffect(() => (errorCode ? onFreshChance(retry) : undefined), [errorCode]);
  return { link, errorCode, retry };
}
