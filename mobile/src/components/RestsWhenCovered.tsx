import { useIsFocused } from 'expo-router';
import { Activity, Fragment, memo, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

type RestsProps = Readonly<{ children: ReactNode }>;

/** Keeps its last children for as long as it is held. */
const Holder = memo(
  function Holder({ children }: RestsProps & Readonly<{ held: boolean }>) {
    return children;
  },
  (_last, next) => next.held,
);

function InBrowser({ children }: RestsProps) {
  const focused = useIsFocused();
  // A resting list crashes on fewer rows, so it gets new ones only once its effects have woken it.
  const [awake, setAwake] = useState(focused);
  useEffect(() => setAwake(focused), [focused]);
  // A scroll that ended under cover read as zero, so the list is told again where it stands.
  useEffect(() => {
    if (!awake) return;
    for (const element of document.querySelectorAll('[tabindex="0"]'))
      if (element.scrollTop > 0) element.dispatchEvent(new Event('scroll'));
  }, [awake]);
  return (
    <Activity mode={focused ? 'visible' : 'hidden'}>
      <Holder held={!(focused && awake)}>{children}</Holder>
    </Activity>
  );
}

/**
 * Goes around a FlashList. In a browser the rows of a covered screen measure zero, so the list
 * would draw every one of them and lose its place.
 */
export const RestsWhenCovered = Platform.OS === 'web' ? InBrowser : Fragment;
