import { act, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import YoutubeIframe from 'react-native-youtube-iframe';
import { NO_PROGRESS } from '@portal/contract/study';
import { MarkdownBlock } from '@/components/study/MarkdownBlock';
import PdfPages from '@/components/study/PdfPages';
import YoutubePlayer from '@/components/study/YoutubePlayer';
import { blocksOf } from '@/utils/markdown';
import { laterProgress, offsetOf, placeInLecture, placeInPlayback, pointAt } from '@/utils/study';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-youtube-iframe', () => jest.fn(() => null));
const propsOf = (component) => component.mock.lastCall[0];

test("the phone's PDF viewer checks certificates, and turns pages without reloading", () => {
  const props = { link: 'https://portal.test/files/1', fileId: '1', onPage: jest.fn() };
  render(<PdfPages {...props} page={4} />);
  const setPage = jest.fn();
  propsOf(Pdf).ref.current = { setPage };
  propsOf(Pdf).onPageChanged(5, 9);
  screen.rerender(<PdfPages {...props} page={5} />);
  screen.rerender(<PdfPages {...props} page={6} />);
  expect(propsOf(Pdf)).toMatchObject({ trustAllCerts: false, page: 4 });
  expect([props.onPage.mock.calls, setPage.mock.calls]).toEqual([[[5, 9]], [[6]]]);
});

test("the phone's YouTube player uses its own page, starts at the saved second and reports", async () => {
  jest.useFakeTimers();
  const onPlayback = jest.fn();
  render(<YoutubePlayer source="abcDEF_12-3" startSec={42} onPlayback={onPlayback} />);
  const player = propsOf(YoutubeIframe);
  expect(player).toMatchObject({ useLocalHTML: true, initialPlayerParams: { start: 42 } });
  player.ref.current = { getCurrentTime: async () => 43, getDuration: async () => 100 };
  act(() => player.onChangeState('playing'));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(onPlayback).toHaveBeenLastCalledWith({ positionSec: 43, durationSec: 100, playing: true });
});

test('Markdown shows HTML as text, and only web and mail addresses as links', () => {
  const markdown = `<script>alert(1)</script>

[a](javascript:alert(1)) [b](tel:123) [c](https://example.org) ![d](https://example.org/d.png)

1. **oʻta *muhim***, x &lt; y`;
  render(
    <>
      {blocksOf(markdown).map((token, key) => (
        <MarkdownBlock key={key} token={token} size={17} />
      ))}
    </>,
  );
  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
  expect(screen.getByText('oʻta muhim, x < y')).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toEqual([screen.getByText('c'), screen.getByText('d')]);
  expect(screen.queryByTestId('lecture-image')).toBeNull();
});

test('a place in a lecture stays on its paragraph when the text grows', () => {
  expect(offsetOf([200, 600, 100], pointAt([100, 300, 50], 250))).toBe(500);
  expect(placeInLecture([100, 300, 600], 100, 400)).toEqual({
    pagePos: 2,
    percent: 50,
    finished: false,
  });
  expect(placeInLecture([100], 0, 400).finished).toBe(true);
});

test.each([
  [94, 100, { positionSec: 94, percent: 94, finished: false }],
  [95.5, 100, { positionSec: 95, percent: 96, finished: true }],
  [100, 100, { positionSec: 0, percent: 100, finished: true }],
  [5, NaN, { positionSec: 5, percent: 0, finished: false }],
])('second %d of %d', (positionSec, durationSec, place) =>
  expect(placeInPlayback({ positionSec, durationSec })).toEqual(place),
);

test("another device's later place beats an unsent one, whose finish still counts", () => {
  const stored = { ...NO_PROGRESS, pagePos: 2, savedAt: '2027-02-09T06:00:00.000Z' };
  const unsent = {
    ...NO_PROGRESS,
    pagePos: 9,
    finished: true,
    savedAt: '2027-02-09T05:00:00.000Z',
  };
  expect(laterProgress(stored, unsent)).toMatchObject({ pagePos: 2, finished: true });
});
