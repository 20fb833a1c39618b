import { useToast } from './Toast';
import { getErrorMessage } from '../../api/apiFailure';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error), tone: 'danger' });
}
