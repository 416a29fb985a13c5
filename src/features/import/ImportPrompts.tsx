import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import { shownFrame } from '@state/maps/library';

import { ProblemsSheet } from './ProblemsSheet';
import { QuestionSheet } from './QuestionSheet';

/** Opens a map that was imported alone, unless the user has meanwhile gone to other work. */
function useOpenWhenShowable(): void {
  const { imports, library } = useApp();
  const goToMap = useGoToMap();
  const inLibrary = usePathname() === '/';
  const mapId = useStore(imports, (state) => state.awaited);
  const showable = useStore(library, (state) => shownFrame(state, mapId) !== undefined);
  useEffect(() => {
    if (!showable) return;
    imports.stopAwaiting();
    if (inLibrary) goToMap({ mapId });
  }, [showable, inLibrary, mapId, imports, goToMap]);
}

/** An import goes on across screens, so what it has to ask or say is mounted above them all. */
export function ImportPrompts() {
  const { imports, mapQuestions, platform } = useApp();
  const question = useStore(mapQuestions, ({ open }) => open[0]);
  const problems = useStore(imports, (state) => state.problems);
  useOpenWhenShowable();
  useEffect(
    () => platform.device.onOpenWith((file) => void imports.importFiles([file])),
    [platform, imports],
  );

  if (question) return <QuestionSheet key={question.id} {...question} />;
  return (
    problems.length > 0 && <ProblemsSheet problems={problems} onClose={imports.clearProblems} />
  );
}
