import { getErrorMessage } from '../../api';
import { useToast } from '../../components';

/** Returns a function that shows a failed request's message. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error), tone: 'danger' });
}
