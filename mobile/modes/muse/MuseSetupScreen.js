import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/Button.js';
import { DimensionSelector } from '../../components/DimensionSelector.js';
import { Screen } from '../../components/Screen.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { HypercubeCanvas } from '../../hypercube/HypercubeCanvas.js';
import { colors } from '../../utils/theme.js';
import { useDriftingHypercube } from './useDriftingHypercube.js';

const SPEED_OPTIONS = [
  { value: 'slow', title: 'Slow' },
  { value: 'medium', title: 'Medium' },
  { value: 'fast', title: 'Fast' },
];

const TIMER_OPTIONS = [
  { value: null, title: 'Off' },
  { value: 15, title: '15 min' },
  { value: 60, title: '60 min' },
];

export function MuseSetupScreen({ navigation }) {
  const [dimension, setDimension] = useState(4);
  const [speed, setSpeed] = useState('medium');
  const [timerMinutes, setTimerMinutes] = useState(null);
  const prefersReducedMotion = useReducedMotion();
  const { scene } = useDriftingHypercube({ dimension, speed, isRunning: !prefersReducedMotion });

  return (
    <Screen>
      <ScreenHeader title="Muse" subtitle="A slow, endless drift" />
      <ScreenBody>
        <HypercubeCanvas scene={scene} style={styles.preview} />
        <Section title="Dimension">
          <DimensionSelector value={dimension} onChange={setDimension} accent={colors.muse} />
        </Section>
        <Section title="Speed">
          <SegmentedControl
            label="Speed"
            options={SPEED_OPTIONS}
            value={speed}
            onChange={setSpeed}
            accent={colors.muse}
          />
        </Section>
        <Section title="Sleep timer">
          <SegmentedControl
            label="Sleep timer"
            options={TIMER_OPTIONS}
            value={timerMinutes}
            onChange={setTimerMinutes}
            accent={colors.muse}
          />
        </Section>
        <Button
          variant="filled"
          accent={colors.muse}
          icon="play"
          title="Go"
          onPress={() => navigation.navigate('MuseDisplay', { dimension, speed, timerMinutes })}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: 96 },
});
