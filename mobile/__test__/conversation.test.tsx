import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useConversation } from '@/hooks/useConversation';
import { signIn } from '@/services/account';
import { boot } from '@/services/boot';
import { refreshTopics, store } from '@/store';
import { installFakeNetwork, signedIn } from './support/fakeNetwork';

jest.mock('expo-router', () => ({ useFocusEffect: () => {} }));

const SENT_AT = '2027-02-09T05:00:00.000Z';
const thread = {
  id: 't',
  teacherName: 'N. Karimova',
  lastMessageAt: SENT_AT,
  preview: '',
  unread: 0,
};
const messagesUpTo = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `m${index}`,
    threadId: 't',
    seq: index + 1,
    clientId: null,
    fromStudent: false,
    text: 'Salom',
    imageUrl: null,
    sentAt: SENT_AT,
  }));

test('however many messages were missed, all are fetched, once and in order', async () => {
  jest.useFakeTimers();
  let stored = 3;
  installFakeNetwork().answer = ({ path, body }) => {
    if (path === '/auth/login') return signedIn(body);
    const before = Number(path.split('before=')[1] ?? stored + 1);
    return [200, { thread, messages: messagesUpTo(before - 1).slice(-50) }];
  };
  await boot();
  await signIn({ login: 'aziza', password: 'x' });
  const { result } = renderHook(() => useConversation('t'), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(result.current.messages).toHaveLength(3));

  stored = 180;
  await act(() => refreshTopics(['chat']));
  await waitFor(() => expect(result.current.messages).toEqual(messagesUpTo(180)));
  expect(result.current.loadEarlier).toBeUndefined();
});
