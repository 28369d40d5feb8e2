import type { Alarm } from '@/utils/reminders';

export interface PushMessage {
  targetRoute: string;
  /** Whether the student tapped it, rather than it only arriving. */
  opened: boolean;
}

/** How messages reach the app from outside it. No vendor stands behind it. */
export interface PushGateway {
  register(): Promise<void>;
  /** Also delivers the message whose tap launched the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

export type AlarmPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

export interface Alarms {
  permission(): Promise<AlarmPermission>;
  askPermission(): Promise<AlarmPermission>;
  scheduledKeys(): Promise<string[]>;
  /** Without `fireAt`, shows it at once. */
  set(alarm: Omit<Alarm, 'fireAt'> & { fireAt?: number }): Promise<void>;
  cancel(key: string): Promise<void>;
  /** Present where the system holds alarms back unless the student allows exact ones. */
  openExactAlarmSettings?: () => Promise<unknown>;
}
