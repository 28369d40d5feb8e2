import { useMemo } from 'react';
import { configureFonts } from 'react-native-paper';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { useUniwind } from 'uniwind';
import { REGULAR_FONT } from '@/styles/fonts';
import { useColor } from './useColor';

const fonts = configureFonts({ config: { fontFamily: REGULAR_FONT, letterSpacing: 0 } });

export function usePaperTheme(): typeof MD3LightTheme {
  const base = useUniwind().theme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const primary = useColor('accent');
  const surface = useColor('surface');
  const onSurface = useColor('text');
  const muted = useColor('muted');
  const error = useColor('bad');
  return useMemo(() => {
    const surfaces = { surface, background: surface, onPrimary: surface };
    const inks = { primary, onSurface, onSurfaceVariant: muted, outline: muted, error };
    const elevation = { ...base.colors.elevation, level3: surface };
    return { ...base, fonts, colors: { ...base.colors, ...surfaces, ...inks, elevation } };
  }, [base, primary, surface, onSurface, muted, error]);
}
