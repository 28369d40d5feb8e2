import { useEffect } from 'react';
import { MESSAGE_KIND, messageHandling } from '@/services/chat';
import { handleKind } from '@/services/outbox';

export function useChatErrands(): void {
  useEffect(() => handleKind(MESSAGE_KIND, messageHandling), []);
}
