import { useSetting } from '@/hooks/useAppState';
import { changeSettings } from '@/services/preferences';
import type { Settings } from '@/store/settings';
import { Chips } from '../Chips';
import { SettingCard } from './SettingCard';

type ChoiceSettingProps<Name extends keyof Settings> = Readonly<{
  name: Name;
  title: string;
  hint?: string;
  values: readonly Settings[Name][];
  labelOf: (value: Settings[Name]) => string;
  testID: string;
}>;

export function ChoiceSetting<Name extends keyof Settings>(props: ChoiceSettingProps<Name>) {
  const { name, title, hint, values, labelOf, testID } = props;
  return (
    <SettingCard title={title} hint={hint}>
      <Chips
        testID={testID}
        label={title}
        options={values.map((value) => ({ value, label: labelOf(value) }))}
        value={useSetting(name)}
        onChange={(value) => changeSettings({ [name]: value })}
      />
    </SettingCard>
  );
}
