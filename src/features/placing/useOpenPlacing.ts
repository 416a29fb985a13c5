import { router } from 'expo-router';

import { useApp } from '@features/shell/appContext';

export function useOpenPlacing(): (mapId: string) => void {
  const { placing } = useApp();
  return (mapId) => {
    void placing.open(mapId);
    router.navigate('/place');
  };
}
