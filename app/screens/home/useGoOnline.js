import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { isLocationGranted, usePermission } from '../../hooks/usePermission.js';

/** Going online: explain why location is needed, ask for the permissions, then start the shift. */
export function useGoOnline() {
  const { shiftActions } = useSession();
  const location = usePermission('location');
  const alerts = usePermission('alerts');
  const explanation = useDisclosure();

  const mutation = useMutation({
    async mutationFn() {
      explanation.close();
      if (!isLocationGranted(location.permission)) {
        if (!isLocationGranted(await location.requestPermission())) return;
        await alerts.requestPermission();
      }
      await shiftActions.goOnline();
    },
  });

  const hasLocation = isLocationGranted(location.permission);
  return {
    explanation,
    error: mutation.error,
    isPending: mutation.isPending,
    isLocationRefused: mutation.isSuccess && !hasLocation,
    beginGoingOnline: hasLocation ? mutation.mutate : explanation.open,
    continueGoingOnline: mutation.mutate,
  };
}
