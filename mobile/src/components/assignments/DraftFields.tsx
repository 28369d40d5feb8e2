import { useTranslation } from 'react-i18next';
import { MAX_SUBMISSION_CHARACTERS } from '@portal/contract/assignments';
import type { DraftEditor } from '@/hooks/useSubmissionDraft';
import { MAX_PAGES } from '@/services/pagePhotos';
import { roomIn } from '@/services/submissions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FileRow } from '../FileRow';
import { SectionTitle } from '../SectionTitle';
import { TextField } from '../TextField';
import { PageRow } from './PageRow';

type DraftFieldsProps = Readonly<{
  editor: DraftEditor;
  /** While one step runs no other starts, so that what is sent is what is shown. */
  busy: boolean;
  run: (step: () => unknown) => unknown;
  onCamera: () => void;
}>;

export function DraftFields({ editor, busy, run, onCamera }: DraftFieldsProps) {
  const { t } = useTranslation();
  const { text, files, pages } = editor.draft;
  const full = roomIn(editor.draft) <= 0;
  const tooLong = text.length > MAX_SUBMISSION_CHARACTERS;
  return (
    <>
      <TextField
        testID="answer-input"
        label={t('assignments.answer')}
        multiline
        editable={!busy}
        value={text}
        onChangeText={editor.setText}
        error={tooLong ? t('assignments.tooLong', { max: MAX_SUBMISSION_CHARACTERS }) : undefined}
      />

      <SectionTitle>{t('assignments.handwritten')}</SectionTitle>
      <AppText size="small" tone="muted">
        {t('assignments.pagesHint', { max: MAX_PAGES })}
      </AppText>
      {pages.map((page, index) => (
        <PageRow
          key={page.key}
          page={page}
          number={index + 1}
          isLast={index === pages.length - 1}
          disabled={busy}
          onMove={(step) => editor.movePage(page, step)}
          onTurn={() => run(() => editor.turnPage(page))}
          onRemove={() => run(() => editor.remove(page))}
        />
      ))}
      <Button
        testID="open-camera"
        variant="secondary"
        icon="camera-outline"
        label={t('assignments.photograph')}
        disabled={busy || pages.length >= MAX_PAGES || (full && pages.length === 0)}
        onPress={onCamera}
      />

      <SectionTitle>{t('assignments.files')}</SectionTitle>
      <AppText size="small" tone="muted">
        {t('assignments.filesHint')}
      </AppText>
      {files.map((file) => (
        <FileRow key={file.key} file={file} onRemove={() => run(() => editor.remove(file))} />
      ))}
      <Button
        testID="attach-file"
        variant="secondary"
        icon="attach"
        label={t('assignments.attach')}
        disabled={busy || full}
        onPress={() => run(editor.addFiles)}
      />
    </>
  );
}
