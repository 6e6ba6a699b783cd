import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { useProgress } from '../../../contexts/progress.js';
import { colors } from '../../../utils/theme.js';

export function StepButtonsSetting() {
  const { prefersStepButtons, setPrefersStepButtons } = useProgress();
  return (
    <Card>
      <ListRow
        role="switch"
        aria-checked={prefersStepButtons}
        title="Step buttons"
        detail="Play with buttons and spoken hints. These runs unlock cubes and keep their own best times, but never go on a leaderboard."
        accessory={
          <Icon
            name={prefersStepButtons ? 'toggle-switch' : 'toggle-switch-off-outline'}
            size={44}
            color={prefersStepButtons ? colors.play : colors.textMuted}
          />
        }
        onPress={() => setPrefersStepButtons(!prefersStepButtons)}
      />
    </Card>
  );
}
