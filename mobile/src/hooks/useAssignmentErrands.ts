export function useAssignmentErrands(): void {}
