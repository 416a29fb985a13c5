import { useState } from 'react';

import { useApp } from '@features/shell/appContext';
import type { Undo } from '@state/fieldData/changes';
import { IconButton } from '@ui/IconButton';
import { useSubmit } from '@ui/useSubmit';

/** Each one holds the old copy of every feature that it changed. */
const MOST_KEPT = 10;

/** The message is for a change that cannot be seen whole on the screen. */
export type Done = (undo: Undo, message?: string) => void;

/** Keeps a screen's changes, and gives a button that takes them back, newest first. */
export function useUndoStack() {
  const { notices } = useApp();
  const [stack, setStack] = useState<Undo[]>([]);
  const { submit: takeBack, busy } = useSubmit((undo: Undo) =>
    notices.attempt(async () => {
      await undo();
      setStack((all) => all.filter((each) => each !== undo));
      notices.show('Undone.');
    }),
  );

  const done: Done = (undo, message) => {
    setStack((all) => [...all, undo].slice(-MOST_KEPT));
    if (message) notices.show(message);
  };
  const last = stack.at(-1);
  const undoButton = (
    <IconButton
      icon="undo"
      label="Undo"
      disabled={!last || busy}
      onPress={() => last && takeBack(last)}
    />
  );
  return { done, undoButton };
}
