import { useShowToast } from '@/components/ui/toast';
import { useCatalog } from '@/localization/messages-context';

/** Returns an error handler for writes made outside a form, which have no form to report in. */
export function useReportWriteFailure(): () => void {
  const { common } = useCatalog();
  const showToast = useShowToast();
  return () => showToast({ message: common.writeFailed });
}
