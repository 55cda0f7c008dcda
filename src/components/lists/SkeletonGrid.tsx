import type {ComponentType} from 'react';
import {CardRow, useCardColumnCount} from './CardRow';

interface Props {
  rowCount: number;
  CardSkeleton: ComponentType;
}

export function SkeletonGrid({rowCount, CardSkeleton}: Props) {
  const columnCount = useCardColumnCount();

  return Array.from({length: rowCount}, (_row, rowIndex) => (
    <CardRow key={rowIndex} columnCount={columnCount}>
      {Array.from({length: columnCount}, (_column, columnIndex) => (
        <CardSkeleton key={columnIndex} />
      ))}
    </CardRow>
  ));
}
