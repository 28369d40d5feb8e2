import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type BubbleProps = Readonly<{
  own: boolean;
  text: string;
  /** The time, or how far sending has come. */
  note: string;
  icon?: IconName;
  image?: ReactNode;
}>;

export function Bubble({ own, text, note, icon, image }: BubbleProps) {
  const noteTone = own ? 'on-brand-muted' : 'muted';
  return (
    <View
      testID="message"
      className={`max-w-[85%] gap-1 rounded-card px-3 py-2 ${own ? 'self-end bg-brand' : 'self-start border border-line bg-surface'}`}
    >
      {image}
      {text ? (
        <AppText testID="message-text" selectable tone={own ? 'on-brand' : 'text'}>
          {text}
        </AppText>
      ) : null}
      <View className="flex-row items-center justify-end gap-1">
        <AppText size="caption" tone={noteTone} className="shrink">
          {note}
        </AppText>
        {icon && <Icon name={icon} size={13} tone={noteTone} />}
      </View>
    </View>
  );
}
