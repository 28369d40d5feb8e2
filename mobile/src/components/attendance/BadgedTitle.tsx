import { View } from 'react-native';
import { AppText } from '../AppText';
import { StatusBadge, type Status } from '../StatusBadge';

type BadgedTitleProps = Readonly<{ title: string; detail?: string; status?: Status }>;

/** A card's title with its status at the end, or under it when there is no room. */
export function BadgedTitle({ title, detail, status }: BadgedTitleProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
      <View className="max-w-full">
        <AppText size={detail ? 'body' : 'heading'} strong>
          {title}
        </AppText>
        {detail ? (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {status && (
        <View className="max-w-full">
          <StatusBadge {...status} />
        </View>
      )}
    </View>
  );
}
