import { useEffect } from 'react';
import { useStore } from 'zustand';

import { joinBoxes } from '@core/geo/bbox';
import type { Bbox } from '@core/geo/types';
import { QuestionSheet } from '@features/import/QuestionSheet';
import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import type { DataQuestion } from '@state/exchange/dataImport';

import { ColumnsSheet } from './ColumnsSheet';
import { SummarySheet } from './SummarySheet';
import { TransferSheet } from './TransferSheet';
import { WarningsSheet } from './WarningsSheet';

function Question({ fileName, asked, answer }: DataQuestion) {
  return asked.outcome === 'needs-crs' ? (
    <QuestionSheet
      id={0}
      mapName={fileName}
      refusal={asked}
      answer={(crs) => answer(crs === null ? null : { crs })}
    />
  ) : (
    <ColumnsSheet
      key={asked.message}
      {...asked}
      fileName={fileName}
      onChoose={(columns) => answer({ columns })}
      onClose={() => answer(null)}
    />
  );
}

/** Imports and exports go on across screens, so what they ask and say is mounted above them all. */
export function ExchangePrompts() {
  const { transfers, dataImport, dataExport } = useApp();
  const { running } = useStore(transfers);
  const { question, pending, summaries } = useStore(dataImport);
  const { held } = useStore(dataExport);
  const goToMap = useGoToMap();

  useEffect(() => {
    const show = summaries.reduce<Bbox | null>(
      (all, { bbox }) => (bbox ? joinBoxes(all, bbox) : all),
      null,
    );
    if (show && !pending) goToMap({ show });
  }, [summaries, pending, goToMap]);

  if (running) return <TransferSheet {...running} />;
  if (question) return <Question {...question} />;
  if (held) return <WarningsSheet file={held} />;
  return (
    !pending &&
    summaries.length > 0 && (
      <SummarySheet summaries={summaries} onClose={dataImport.clearSummaries} />
    )
  );
}
