import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

type ChipsProps<Value> = Readonly<{
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each chip's is this, a dash and its value. */
  testID?: string;
}>;

/** One choice among a few: a filter, a semester, a setting. */
export function Chips<Value>({ label, options, value, onChange, testID }: ChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            testID={testID && `${testID}-${String(option.value)}`}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full min-w-11 items-center justify-center rounded-full border px-3.5 active:opacity-70 ${chosen ? 'border-brand bg-brand' : 'border-line bg-surface'}`}
          >
            <AppText size="small" strong={chosen} tone={chosen ? 'on-brand' : 'text'}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
