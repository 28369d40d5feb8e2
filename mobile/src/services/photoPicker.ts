import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Failure } from '@/utils/failure';
import { admitFiles, type Picked } from './filePicker';

/** Enough to read handwriting on an A4 page, at under a megabyte. */
const LONGEST_SIDE = 2000;
const JPEG_QUALITY = 0.7;

/** Redraws a photo as an upright JPEG of a size fit to send, without its location data. */
export async function shrinkPhoto(uri: string, { side = LONGEST_SIDE, base64 = false } = {}) {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, side / Math.max(original.width, original.height));
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
}

/** One photo, from the camera or the library. Throws `camera_denied` when the camera is refused. */
export async function pickPhoto(studentId: string, source: 'camera' | 'library'): Promise<Picked> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Failure('camera_denied');
  }
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const [photo] = (await launch({ mediaTypes: 'images' })).assets ?? [];
  if (!photo) return { files: [] };
  const { uri } = await shrinkPhoto(photo.uri);
  return admitFiles(studentId, [{ uri, name: 'photo.jpg', mime: 'image/jpeg' }]);
}
