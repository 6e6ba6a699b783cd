import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useDisplaySettings } from '../../contexts/displaySettings.js';
import { HypercubePreview } from '../../hypercube/HypercubePreview.js';
import { spacing } from '../../utils/theme.js';
import { ColorPicker } from './ColorPicker.js';

const STYLE_OPTIONS = [
  { value: 'vertices', title: 'Vertices only' },
  { value: 'edgesVertices', title: 'Edges and vertices' },
];

export function DisplaySection() {
  const { style, colorIndex, color, setStyle, setColorIndex } = useDisplaySettings();
  return (
    <Card style={styles.card}>
      <HypercubePreview dimension={4} style={styles.preview} />
      <SegmentedControl
        label="Style"
        options={STYLE_OPTIONS}
        value={style}
        onChange={setStyle}
        accent={color}
      />
      <ColorPicker value={colorIndex} onChange={setColorIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  preview: { height: 152 },
});
