import { useServerLink } from '@/hooks/useServerLink';

/** What runs for as long as a student is signed in. It draws nothing, so it redraws nothing. */
export function Errands() {
  useServerLink();
  return null;
}
