import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';

import archive from '@assets/generated/glyphs.zip';
import { installGlyphs } from '@data/field/glyphs';
import { useApp } from '@features/shell/appContext';

let installing: Promise<void> | null = null;

async function archiveUri(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(archive).downloadAsync();
  return localUri ?? uri;
}

/** Whether the label font is on the phone. Until it is, as on a full disk, features are drawn bare. */
export function useGlyphs(wanted: boolean): boolean {
  const { files } = useApp().platform;
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!wanted) return;
    installing ??= installGlyphs(files, archiveUri);
    installing.then(
      () => setReady(true),
      () => (installing = null),
    );
  }, [files, wanted]);
  return ready;
}
