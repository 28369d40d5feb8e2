import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { AppText } from './AppText';

const OUTLINE = { borderRadius: 12 };
const TALL = { minHeight: 112 };

export type TextFieldProps = Readonly<
  Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'mode'> & {
    label: string;
    /** Shown under the field. */
    error?: string;
  }
>;

export function TextField({ label, error, ...props }: TextFieldProps) {
  return (
    <View className="gap-1">
      <AppText size="small" strong aria-hidden>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        outlineStyle={OUTLINE}
        contentStyle={props.multiline && TALL}
        {...props}
      />
      {error ? (
        <AppText size="small" tone="bad" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
