import * as v from 'valibot';

import { COLOR_PALETTE } from '../utils/theme.js';
import { useRecord } from './RecordsContext.js';

export const displaySettingsRecord = {
  key: 'displaySettings',
  version: 1,
  schema: v.object({
    style: v.fallback(v.picklist(['vertices', 'edgesVertices']), 'edgesVertices'),
    colorIndex: v.fallback(v.picklist(COLOR_PALETTE.map(({ id }) => id)), 0),
  }),
};

export function useDisplaySettings() {
  const [settings, updateSettings] = useRecord(displaySettingsRecord);
  return {
    ...settings,
    color: COLOR_PALETTE[settings.colorIndex].hex,
    setStyle: (style) => updateSettings((current) => ({ ...current, style })),
    setColorIndex: (colorIndex) => updateSettings((current) => ({ ...current, colorIndex })),
  };
}
