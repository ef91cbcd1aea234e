import { showToast } from '../../components/toast';
import { usePlatformServices } from '../../platform/platform-context';

export function useCopyText(): (text: string, successMessage: string) => void {
  const { sharing } = usePlatformServices();
  return (text, successMessage) => {
    sharing.copyText(text).then(
      () => showToast({ message: successMessage }),
      () => showToast({ message: 'Couldn’t copy', isError: true }),
    );
  };
}
