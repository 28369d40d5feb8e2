export { StudentLayout as default } from '@/components/shell/StudentLayout';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
