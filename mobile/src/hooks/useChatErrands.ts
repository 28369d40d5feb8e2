export function useChatErrands(): void {}
