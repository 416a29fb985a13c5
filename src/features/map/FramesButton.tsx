import { useState } from 'react';

import { useApp } from '@features/shell/appContext';
import { ChoiceSheet } from '@ui/ChoiceSheet';
import { IconButton } from '@ui/IconButton';

import { useOpenMap } from './useOpenMap';

const LABEL = 'Pages and insets';

export function FramesButton() {
  const { tiling, notices } = useApp();
  const { map, frame } = useOpenMap();
  const [open, setOpen] = useState(false);
  if (!map || !frame || map.frames.length < 2) return null;
  return (
    <>
      <IconButton
        kind="floating"
        icon="file-multiple-outline"
        label={LABEL}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          label={LABEL}
          options={map.frames.map(({ key, label }) => ({ value: key, label }))}
          value={frame.sheet.frameKey}
          onChange={(key) => notices.attempt(() => tiling.showFrame(map.id, key))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
