import type { ReactElement } from 'react';
import type { Passage } from '../../domain/contentTypes';
import { ChartCard } from '../ChartCard';
import { Divider } from '../Divider';
import { RichText } from '../RichText';

/** A passage or data set that scrolls with its question. */
export function PassageContent({
  passage,
}: {
  passage: Passage;
}): ReactElement {
  return (
    <>
      <RichText source={passage.text} variant="readingSmall" />
      {passage.chart ? <ChartCard chart={passage.chart} /> : <Divider />}
    </>
  );
}
