import { useState } from 'react';
import { View } from 'react-native';

import { WGS84 } from '@core/crs/crs';
import { type Format, FORMATS } from '@core/exchange/formats';
import { toPrj } from '@core/exchange/write/prj';
import type { ProTool } from '@core/plans';
import { formatCount } from '@core/units/number';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import type { ExportSubject } from '@state/exchange/subject';
import type { ExportChoice } from '@state/exchange/writeFormat';
import { ListRow } from '@ui/ListRow';
import { Sheet } from '@ui/Sheet';

interface RowProps {
  title: string;
  detail: string;
  onPress: () => void;
}

function ProRow({
  tool,
  onLeave,
  onPress,
  ...row
}: RowProps & { tool: ProTool; onLeave: () => void }) {
  const { locked, guard } = useProTool(tool);
  const press = () => {
    if (locked) onLeave();
    guard(onPress)();
  };
  return <ListRow {...row} trailing={locked ? <ProBadge /> : undefined} onPress={press} />;
}

type Variant = Omit<ExportChoice, 'format'> & Omit<RowProps, 'onPress'>;

/** Open for as long as it is mounted. It closes when an export starts; the prompts show the rest. */
export function ExportSheet({ subject, onClose }: { subject: ExportSubject; onClose: () => void }) {
  const { dataExport, notices } = useApp();
  const [{ name, photos, sheet }] = useState(() => dataExport.describe(subject));
  const [asking, setAsking] = useState<Format | null>(null);
  const crs = sheet?.frame.sheet.crs;

  const variants: Partial<Record<Format, Variant[] | false>> = {
    csv: photos > 0 && [
      { title: 'Table only', detail: 'One CSV file' },
      {
        title: 'Table and photos',
        detail: `A zip with ${formatCount(photos, 'photo')}`,
        withPhotos: true,
      },
    ],
    shp: crs &&
      crs.definition !== WGS84.definition &&
      toPrj(crs) !== null && [
        { title: WGS84.name, detail: 'Latitude and longitude' },
        { title: crs.name, detail: `As on ${sheet.mapName}`, crs },
      ],
  };

  function start(work: () => unknown): void {
    onClose();
    void notices.attempt(work);
  }
  const exportAs = (choice: ExportChoice) => start(() => dataExport.exportAs(subject, choice));

  function formatRow(format: Format) {
    const { name: title, purpose, proTool } = FORMATS[format];
    const withPhotos = format === 'kml' && photos > 0;
    const row = {
      title,
      detail: withPhotos ? 'With photos (KMZ), for Google Earth' : purpose,
      onPress: () => (variants[format] ? setAsking(format) : exportAs({ format, withPhotos })),
    };
    return proTool ? (
      <ProRow key={format} {...row} tool={proTool} onLeave={onClose} />
    ) : (
      <ListRow key={format} {...row} />
    );
  }

  if (asking) {
    return (
      <Sheet title={`Export as ${FORMATS[asking].name}`} onClose={() => setAsking(null)}>
        <View>
          {(variants[asking] || []).map(({ title, detail, ...choice }) => (
            <ListRow
              key={detail}
              title={title}
              detail={detail}
              onPress={() => exportAs({ format: asking, ...choice })}
            />
          ))}
        </View>
      </Sheet>
    );
  }
  const several = subject.kind === 'features' && subject.featureIds.length > 1;
  const what = several
    ? formatCount(subject.featureIds.length, 'feature')
    : subject.kind === 'everything'
      ? 'everything'
      : name;
  return (
    <Sheet title={`Export ${what}`} onClose={onClose}>
      <View>
        {(Object.keys(FORMATS) as Format[]).map(formatRow)}
        {'layerId' in subject && (
          <ListRow
            title="Field report"
            detail="A PDF with a map, each feature and its photos"
            onPress={() => start(() => dataExport.report(subject))}
          />
        )}
      </View>
    </Sheet>
  );
}
