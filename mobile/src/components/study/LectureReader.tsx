import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScopedTheme, ScopedVariables, useCSSVariable, useUniwind } from 'uniwind';
import { useSetting } from '@/hooks/useAppState';
import { loadableAhead } from '../loadableAhead';
import { RoundButton } from '../RoundButton';
import { MaterialFrame, type ViewerProps } from './MaterialFrame';
import { ReaderControls } from './ReaderControls';

export const [LectureText, loadLectureText] = loadableAhead(() => import('./LectureText'));

const SEPIA_TOKENS = ['--color-sepia', '--color-sepia-surface', '--color-sepia-line'];

/** Sepia is the light theme on another paper. */
function usePaper(sepia: boolean): Record<string, string> {
  const [ground, surface, line] = useCSSVariable(SEPIA_TOKENS).map(String);
  return useMemo(
    () =>
      sepia && ground && surface && line
        ? { '--color-background': ground, '--color-surface': surface, '--color-line': line }
        : ({} as Record<string, string>),
    [sepia, ground, surface, line],
  );
}

export function LectureReader({ material, place }: ViewerProps) {
  const { t } = useTranslation();
  const appIsDark = useUniwind().theme === 'dark';
  const theme = useSetting('readerTheme') ?? (appIsDark ? 'night' : 'light');
  const paper = usePaper(theme === 'sepia');
  const [adjusting, setAdjusting] = useState(false);
  const toggle = (
    <RoundButton
      testID="reader-settings"
      icon={adjusting ? 'close' : 'text'}
      label={t(adjusting ? 'common.close' : 'study.reader.settings')}
      onPress={() => setAdjusting(!adjusting)}
    />
  );
  return (
    <ScopedTheme theme={theme === 'night' ? 'dark' : 'light'}>
      <ScopedVariables variables={paper}>
        <StatusBar style={theme === 'night' ? 'light' : 'dark'} />
        <MaterialFrame
          material={material}
          place={place}
          action={toggle}
          footer={adjusting && <ReaderControls theme={theme} />}
        >
          <LectureText body={material.body} place={place} />
        </MaterialFrame>
      </ScopedVariables>
    </ScopedTheme>
  );
}
