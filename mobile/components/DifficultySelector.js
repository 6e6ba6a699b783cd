import { DIFFICULTIES, DIFFICULTY_LABELS } from '../utils/leaderboards.js';
import { colors } from '../utils/theme.js';
import { SegmentedControl } from './SegmentedControl.js';

const OPTIONS = DIFFICULTIES.map((value) => ({ value, title: DIFFICULTY_LABELS[value] }));

export function DifficultySelector(controlProps) {
  return (
    <SegmentedControl label="Difficulty" options={OPTIONS} accent={colors.play} {...controlProps} />
  );
}
