import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { z } from 'zod';
import { MAX_MESSAGE_CHARACTERS } from '@portal/contract/chat';
import { useAction } from '@/hooks/useAction';
import { useStudent } from '@/hooks/useAppState';
import { useColor } from '@/hooks/useColor';
import { useDraft } from '@/hooks/useDraft';
import { sendMessage } from '@/services/chat';
import { fileShelf } from '@/services/fileShelf';
import { pickPhoto } from '@/services/photoPicker';
import { localFileSchema } from '@/storage/localFile';
import type { LocalFile } from '@/types/device';
import { Failure } from '@/utils/failure';
import { AppText } from '../AppText';
import { ErrorBanner } from '../ErrorBanner';
import { RoundButton } from '../RoundButton';
import { UnsentImage } from './MessageImage';

const draftSchema = z.object({ text: z.string(), image: localFileSchema.nullable() });
const EMPTY: z.infer<typeof draftSchema> = { text: '', image: null };

type ComposerProps = Readonly<{ threadId: string; onSend: () => void }>;

export function Composer({ threadId, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const studentId = useStudent().id;
  const muted = useColor('muted');
  const { draft, change } = useDraft(`message/${threadId}`, draftSchema, EMPTY);
  const action = useAction((step: () => Promise<void>) => step());
  if (!draft) return null;
  const { text, image } = draft;
  const tooLong = text.length > MAX_MESSAGE_CHARACTERS;

  async function replaceImage(next: LocalFile | null) {
    await change((old) => ({ ...old, image: next }));
    if (image) await fileShelf.remove(image);
  }
  async function attach() {
    const { files, refusal } = await pickPhoto(studentId, 'library');
    if (refusal) throw new Failure(refusal);
    if (files[0]) await replaceImage(files[0]);
  }
  async function send() {
    await sendMessage(threadId, text.trim(), image);
    // What was typed meanwhile stays.
    await change((old) => ({ text: old.text.replace(text, ''), image: null }));
    onSend();
  }

  return (
    <>
      <ErrorBanner code={action.errorCode} />
      {tooLong && (
        <AppText size="small" tone="bad" role="alert">
          {t('chat.tooLong', { max: MAX_MESSAGE_CHARACTERS })}
        </AppText>
      )}
      {image && (
        <View className="flex-row items-center">
          <UnsentImage small file={image} />
          <RoundButton
            icon="close"
            label={t('chat.removePhoto')}
            onPress={() => action.run(() => replaceImage(null))}
          />
        </View>
      )}
      <View className="-mx-2 flex-row items-end gap-1">
        <RoundButton
          testID="attach-photo"
          icon="image-outline"
          label={t('chat.attachPhoto')}
          onPress={() => action.run(attach)}
        />
        <TextInput
          testID="message-input"
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={muted}
          multiline
          value={text}
          onChangeText={(typed) => change((old) => ({ ...old, text: typed }))}
          className="max-h-32 min-h-11 min-w-0 flex-1 rounded-button border border-muted bg-surface px-3 py-2.5 font-regular text-[16px] text-text web:[field-sizing:content] web:[resize:none]"
        />
        <RoundButton
          testID="send-message"
          icon="send"
          label={t('chat.send')}
          disabled={tooLong || (!text.trim() && !image)}
          onPress={() => action.run(send)}
        />
      </View>
    </>
  );
}
