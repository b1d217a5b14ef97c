import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../shared/hooks/useServices';
import type { QrScanner } from '../../shared/services/appServices';
import type { PermissionStatus } from '../../shared/services/handheldServices';

const QUERY_KEY = ['cameraStatus'];

interface CameraAccess {
  status: PermissionStatus | 'loading' | 'unavailable';
  requestPermission: () => void;
}

async function getCameraStatus(qrScanner: QrScanner | null): Promise<CameraAccess['status']> {
  return qrScanner && (await qrScanner.hasCamera()) ? qrScanner.getPermission() : 'unavailable';
}

export function useCameraAccess(): CameraAccess {
  const { qrScanner, deviceEvents } = useServices();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => getCameraStatus(qrScanner),
    retry: false,
  });
  const { mutate } = useMutation({
    mutationFn: async () => qrScanner?.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
  });

  // The user may have granted the permission in system settings.
  useEffect(() => deviceEvents.onForeground(() => void refetch()), [deviceEvents, refetch]);

  return { status: data ?? (isError ? 'unavailable' : 'loading'), requestPermission: mutate };
}
