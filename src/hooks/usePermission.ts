import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PermissionState } from '@/core/permissions';
import type { PermissionsState } from '@/store/state';
import { useStores } from '@/store/useStores';
import { useForegroundCount } from './useForegroundCount';

interface Permission {
  /** Undefined until it has been read, and where the device lacks the service. */
  state: PermissionState | undefined;
  /** Shows the system's prompt, and resolves to whether permission is granted. */
  request: () => Promise<boolean>;
}

/** Reads the permission again on each return to the foreground, as from the system's settings. */
export function usePermission(serviceName: keyof PermissionsState): Permission {
  const { services, permissions } = useStores();
  const gate = services[serviceName];
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    void gate?.getPermission().then((state) => permissions.setState({ [serviceName]: state }));
  }, [gate, permissions, serviceName, foregroundCount]);

  async function request(): Promise<boolean> {
    const state = await gate?.requestPermission();
    permissions.setState({ [serviceName]: state });
    return state === 'granted';
  }
  return { state: useStore(permissions, (states) => states[serviceName]), request };
}
