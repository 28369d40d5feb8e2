import { lexer, type MarkedToken, type Token } from 'marked';

const STORED_FILE = /^\/uploads\/\w+$/;
const SAFE_LINK = /^(https?:\/\/|mailto:)/i;
const UNSEEN = ['space', 'def'];

export const isStoredFile = (href: string): boolean => STORED_FILE.test(href);

/** Any other address, such as a script or another app's, stays plain text. */
export const isSafeLink = (href: string): boolean => SAFE_LINK.test(href) || isStoredFile(href);

export const shownTokens = (tokens: readonly Token[] = []) =>
  tokens.filter(({ type }) => !UNSEEN.includes(type)) as MarkedToken[];

export const blocksOf = (markdown: string): MarkedToken[] => shownTokens(lexer(markdown));

/** The stored images in a line of text, which are drawn under it. */
export const imagesIn = (tokens: readonly Token[] = []): { href: string; text: string }[] =>
  shownTokens(tokens).flatMap((token) => {
    if (token.type === 'image') return isStoredFile(token.href) ? [token] : [];
    return 'tokens' in token ? imagesIn(token.tokens) : [];
  });
