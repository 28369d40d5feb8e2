interface Strings {
  [key: string]: string | Strings;
}

/** The same keys as the English, and the further plural forms of Russian. */
type Like<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Like<English[Key]>;
} & { [key: `${string}_${'few' | 'many'}`]: string };

/** One feature's text in every language. Its `errors`, if any, are keyed by the server's codes. */
export const defineStrings = <English extends Strings>(strings: {
  en: English;
  ru: NoInfer<Like<English>>;
  uz: NoInfer<Like<English>>;
}) => strings;
