import { useShowToast } from '@/components/ui/toast';
import { useMessages } from '@/localization/messages-context';

/** Returns an error handler for writes made outside a form, which have no form to report in. */
export function useReportWriteFailure(): () => void {
  const { common } = useMessages();
  const showToast = useShowToast();
  return () => showToast({ message: common.writeFailed });
}
