import { Text } from 'react-native';

type ChangedProps = Readonly<{ before: string | undefined; after: string }>;

/** Inside a line of text: a value, with the one that it replaced struck out before it. */
export function Changed({ before, after }: ChangedProps) {
  if (!before) return after;
  return (
    <>
      <Text className="line-through">{before}</Text>
      {' → '}
      <Text className="font-strong">{after}</Text>
    </>
  );
}
