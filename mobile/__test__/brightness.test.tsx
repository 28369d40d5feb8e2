import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { store } from '@/store';

const mockScreen = { level: 0.3 };
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.level,
  setBrightnessAsync: async (level) => void (mockScreen.level = level),
}));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const tell = (state) => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state));
const settled = () => act(() => new Promise((resolve) => setTimeout(resolve)));

test('the screen is brightest while the card is in view, and as before at all other times', async () => {
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { unmount } = renderHook(() => useFullBrightness(true), { wrapper });
  await settled();
  expect(mockScreen.level).toBe(1);

  act(() => tell('inactive'));
  await settled();
  expect(mockScreen.level).toBe(0.3);

  for (const state of ['active', 'inactive', 'active']) act(() => tell(state));
  await settled();
  expect(mockScreen.level).toBe(1);
  unmount();
  await settled();
  expect(mockScreen.level).toBe(0.3);
});
