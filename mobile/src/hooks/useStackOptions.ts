import { useColor } from './useColor';

export const useStackOptions = () => ({
  headerShown: false,
  contentStyle: { backgroundColor: useColor('background') },
});
