export function useQuizErrands(): void {}
