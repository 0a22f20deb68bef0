import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  ShowSnackbarContext,
  SnackbarMessageContext,
  type SnackbarMessage,
} from '../components/hooks/useSnackbar';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

type Props = { children: ReactNode };

export default function SnackbarProvider({ children }: Props): ReactElement {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const durationMs = message.action || message.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowSnackbarContext value={setMessage}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}
