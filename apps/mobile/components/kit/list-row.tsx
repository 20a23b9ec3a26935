import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Recycled rows lie out of order in a page. The mark lets the Tab key put them back. */
const ROW_MARK = { dataSet: { row: '' } };

interface ListRowProps {
  item: unknown;
  index: number;
  /** Changes when every row should be drawn again. */
  round: unknown;
  frame: ViewProps;
  draw: () => ReactNode;
}

function Row({ frame, draw }: ListRowProps): ReactElement {
  return (
    <View {...frame} {...ROW_MARK}>
      {draw()}
    </View>
  );
}

/** A row whose own item has changed is drawn at once. The others wait for the next `round`. */
export const ListRow = memo(
  Row,
  (before, after) =>
    before.item === after.item && before.index === after.index && before.round === after.round,
);
