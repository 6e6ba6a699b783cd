import { DIMENSIONS } from '../hypercube/geometry.js';
import { SegmentedControl } from './SegmentedControl.js';

const OPTIONS = DIMENSIONS.map((value) => ({ value, title: `${value}D` }));

export function DimensionSelector(controlProps) {
  return <SegmentedControl label="Dimension" options={OPTIONS} {...controlProps} />;
}
