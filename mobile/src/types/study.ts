import type { ImageSource } from 'expo-image';

export interface Playback {
  positionSec: number;
  durationSec: number;
  playing: boolean;
}

export type PlayerProps = Readonly<{
  /** A loadable address or, for YouTube, the video's id. */
  source: string;
  title: string;
  startSec: number;
  onPlayback: (playback: Playback) => void;
  onError: () => void;
}>;

export type PdfPagesProps = Readonly<{
  link: string;
  /** The same for every link to one file. */
  fileId: string;
  page: number;
  onPage: (page: number, pageCount: number) => void;
  onError: () => void;
}>;

/** A stored image, from the device if it has been shown before, so that it is there offline. */
export type LoadLectureImage = (url: string) => Promise<ImageSource>;
