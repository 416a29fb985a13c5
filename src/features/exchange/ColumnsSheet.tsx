import { useState } from 'react';

import { type ColumnsQuestion, type CsvColumns, readCoordinate } from '@core/exchange/csvColumns';
import { Button } from '@ui/Button';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { Segmented } from '@ui/Segmented';
import { SelectField } from '@ui/SelectField';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

import { TablePreview } from './TablePreview';

interface Props extends ColumnsQuestion {
  fileName: string;
  onChoose: (columns: CsvColumns) => void;
  onClose: () => void;
}

const SYSTEMS = [
  { value: false, label: 'WGS 84 degrees' },
  { value: true, label: 'Another system' },
];

/** Shows a table's first rows, and asks where its positions are. */
export function ColumnsSheet({
  fileName,
  message,
  headers,
  firstRows,
  proposal,
  onChoose,
  onClose,
}: Props) {
  const [columns, setColumns] = useState<CsvColumns>(proposal ?? { kind: 'two', x: -1, y: -1 });
  const options = headers.map((label, value) => ({ label, value }));
  const two = columns.kind === 'two' ? columns : undefined;
  const beyondDegrees =
    !!two &&
    [two.x, two.y].some((at) => Math.abs(readCoordinate(firstRows[0]?.[at] ?? '', 'lon')) > 360);
  const otherCrs = beyondDegrees || !!columns.otherCrs;
  const [xName, yName] = beyondDegrees
    ? ['Easting', 'Northing']
    : otherCrs
      ? ['East', 'North']
      : ['Longitude', 'Latitude'];
  const roles =
    columns.kind === 'one'
      ? { [columns.column]: 'Position' }
      : { [columns.z ?? -1]: 'Height', [columns.x]: xName, [columns.y]: yName };
  const incomplete = !!two && (two.x < 0 || two.y < 0 || two.x === two.y);

  return (
    <Sheet
      sticky
      title={fileName}
      onClose={onClose}
      footer={
        <Button
          large
          disabled={incomplete}
          label={otherCrs && !columns.orderCheckedIn ? 'Next: coordinate system' : 'Import points'}
          onPress={() => onChoose({ ...columns, otherCrs })}
        />
      }
    >
      <Text>{message}</Text>
      <TablePreview headers={headers} rows={firstRows} roleOf={(column) => roles[column]} />
      {columns.kind === 'one' ? (
        <Segmented
          label="Order within the cell"
          options={[
            { value: false, label: `${yName} first` },
            { value: true, label: `${xName} first` },
          ]}
          value={columns.xFirst}
          onChange={(xFirst) => setColumns({ ...columns, xFirst })}
        />
      ) : (
        <>
          <Row gap="xs">
            <SelectField
              grow
              label={yName}
              options={options}
              value={columns.y}
              onChange={(y) => setColumns({ ...columns, y })}
            />
            <IconButton
              icon="swap-horizontal"
              label="Swap the columns"
              onPress={() => setColumns({ ...columns, x: columns.y, y: columns.x })}
            />
            <SelectField
              grow
              label={xName}
              options={options}
              value={columns.x}
              onChange={(x) => setColumns({ ...columns, x })}
            />
          </Row>
          <SelectField<number | undefined>
            label="Height"
            options={[{ value: undefined, label: 'None' }, ...options]}
            value={columns.z}
            onChange={(z) => setColumns({ ...columns, z })}
          />
        </>
      )}
      {!beyondDegrees && (
        <Segmented
          label="Coordinate system"
          options={SYSTEMS}
          value={otherCrs}
          onChange={(value) => setColumns({ ...columns, otherCrs: value })}
        />
      )}
    </Sheet>
  );
}
