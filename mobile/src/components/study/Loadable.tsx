import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFileLink } from '@/hooks/useFileLink';
import { ErrorBanner } from '../ErrorBanner';
import { Loading } from './MaterialFrame';

type LoadableProps = Readonly<{
  /** A stored file's address; none for what is played from elsewhere. */
  url: string | undefined;
  children: (link: string, onError: () => void) => ReactNode;
}>;

function Try({ url, onRetry, children }: LoadableProps & Readonly<{ onRetry: () => void }>) {
  const { link, errorCode } = useFileLink(url);
  const [broken, setBroken] = useState(false);
  if (errorCode || broken) {
    return (
      <View className="px-4">
        <ErrorBanner code={errorCode ?? 'cannot_open'} onRetry={onRetry} />
      </View>
    );
  }
  return url && !link ? <Loading /> : children(link ?? '', () => setBroken(true));
}

/** Gives a viewer a link to its file. After a failure, Retry starts afresh with a new link. */
export function Loadable(props: LoadableProps) {
  const [tries, setTries] = useState(0);
  return <Try key={tries} {...props} onRetry={() => setTries(tries + 1)} />;
}
