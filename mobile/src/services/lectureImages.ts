import { Image } from 'expo-image';
import type { LoadLectureImage } from '@/types/study';
import { linkToFile } from './uploads';

// A link changes every time, so the disk cache is keyed by the file's own address.
export const loadLectureImage: LoadLectureImage = async (url) => {
  const path = await Image.getCachePathAsync(url);
  return path ? { uri: `file://${path}` } : { uri: await linkToFile(url), cacheKey: url };
};
