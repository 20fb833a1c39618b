import { getErrorMessage } from '../../api/apiFailure';
import { useToast } from './Toast';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error), tone: 'danger' });
}
