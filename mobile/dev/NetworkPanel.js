import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '../components/Button.js';
import { Dialog } from '../components/Dialog.js';
import { IconButton } from '../components/IconButton.js';
import { Section } from '../components/Section.js';
import { SegmentedControl } from '../components/SegmentedControl.js';
import { colors } from '../utils/theme.js';
import { TEST_CODE } from './memoryServer.js';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

/** Each switch has rows of options, and each row maps a title to a value. */
const SWITCHES = [
  { name: 'isOffline', title: 'Connection', rows: [{ Online: false, Offline: true }] },
  { name: 'delayMs', title: 'Delay', rows: [{ '0 s': 0, '2 s': 2000, Timeout: Infinity }] },
  {
    name: 'refusal',
    title: 'Refusal',
    rows: [
      { None: null, HTML: 'captivePortal', Lost: 'lostResponse' },
      { 401: 'unauthorized', 422: 'implausible', 429: 'rateLimited', 500: 'serverError' },
    ],
  },
];

/** A floating button that opens the switches of the in-memory `network`. */
export function NetworkPanel({ network }) {
  const [isOpen, setIsOpen] = useState(false);
  const [switches, setSwitches] = useState(network.getSwitches);
  const closePanel = () => setIsOpen(false);

  function setSwitch(name, value) {
    network.setSwitches({ [name]: value });
    setSwitches(network.getSwitches());
  }

  return (
    <SafeAreaInsetsContext value={INSETS}>
      <IconButton
        icon="lan"
        label="In-memory API"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog
          title="In-memory API"
          message={`Sign in with any email and the code ${TEST_CODE}.`}
          onClose={closePanel}
        >
          {SWITCHES.map(({ name, title, rows }) => (
            <Section key={name} title={title}>
              {rows.map((row, rowIndex) => (
                <SegmentedControl
                  key={rowIndex}
                  label={title}
                  options={Object.entries(row).map(([text, value]) => ({ title: text, value }))}
                  value={switches[name]}
                  onChange={(value) => setSwitch(name, value)}
                  accent={colors.sandbox}
                />
              ))}
            </Section>
          ))}
          <Button title="Done" onPress={closePanel} />
        </Dialog>
      )}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: INSETS.top + 8,
    right: 68,
    backgroundColor: colors.surfaceRaised,
  },
});
