import { getErrorMessage } from '../../../api';
import { useToast } from '../../../components';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ message: getErrorMessage(error), tone: 'danger' });
}
