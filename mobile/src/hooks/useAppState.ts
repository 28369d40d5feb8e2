import { useState } from 'react';
import { useSelector } from 'react-redux';
import type { Student } from '@portal/contract/accounts';
import type { AppState } from '@/store';
import type { Read } from '@/store/copies';
import type { Settings } from '@/store/settings';

export const useAppState = useSelector.withTypes<AppState>();

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useAppState((state) => state.settings[name]);

/** The phone's copy of a read that something else keeps fresh. It asks the server nothing. */
export const useCopy = <Data>({ path }: Read<Data>) =>
  useAppState((state) => state.copies[path]?.data as Data | undefined);

/** The signed-in student. A screen that is closing after a sign-out still sees the last one. */
export function useStudent(): Student {
  const student = useAppState((state) => state.account.student);
  const [first] = useState(student);
  return (student ?? first) as Student;
}
